import { absenceScenarios } from './absence';
import { celebrationScenarios } from './celebration';
import { feedbackScenarios } from './feedback';
import { helpScenarios } from './help';
import { historyScenarios } from './history';
import { homeScenarios } from './home';
import { ledgerScenarios } from './ledger';
import { manualEntryScenarios } from './manualEntry';
import { onboardingScenarios } from './onboarding';
import { recoveryScenarios } from './recovery';
import { resetScenarios } from './reset';
import type { Scenario, Scenarios } from './Scenario';
import { settingsScenarios } from './settings';

export const SCENARIO_GROUPS: Record<string, Scenarios> = {
  Onboarding: onboardingScenarios,
  Home: homeScenarios,
  Celebration: celebrationScenarios,
  'Manual entry': manualEntryScenarios,
  Reset: resetScenarios,
  History: historyScenarios,
  Ledger: ledgerScenarios,
  Settings: settingsScenarios,
  Feedback: feedbackScenarios,
  Absence: absenceScenarios,
  Help: helpScenarios,
  Recovery: recoveryScenarios,
};

const scenariosByName = new Map(
  Object.values(SCENARIO_GROUPS).flatMap(scenarios => Object.entries(scenarios)),
);

export const SCENARIO_NAMES = [...scenariosByName.keys()];

export function getScenario(name: string): Scenario {
  const scenario = scenariosByName.get(name);
  if (scenario === undefined) {
    throw new RangeError(`Unknown scenario "${name}". /scenarios.json lists the names.`);
  }
  return scenario;
}
