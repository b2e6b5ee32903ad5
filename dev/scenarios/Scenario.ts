import type { OutboxItem } from '../../src/domain/model';
import type { Seed } from '../../test/seedStorage';
import type { DeviceState } from '../phone/DeviceState';

/** Every scenario starts on Friday 2027-01-08 at 9:41. */
export const TODAY = '2027-01-08';
export const START_TIME = `${TODAY}T09:41:00+01:00`;
export const TIME_ZONE = 'Europe/Berlin';

export type ScenarioAction =
  /** Presses the control with this accessibility label. */
  | { press: string | RegExp }
  /** Replaces the text of the input with this test ID. */
  | { fill: string; text: string }
  /** A browser plays a video without a real user gesture only if it is muted. */
  | { muteVideo: true }
  | { changeDevice: Partial<DeviceState> };

export interface Scenario {
  /** The stored history. Without it the scenario is a fresh install. */
  seed?: Partial<Seed>;
  outbox?: OutboxItem[];
  /** Strings to store by key, without validation. */
  rawValues?: Record<string, string>;
  device?: Partial<DeviceState>;
  /** Performed in order after the launch. */
  actions?: ScenarioAction[];
  /** The scenario is ready once the app shows this text. */
  expectedText: string | RegExp;
}

export type Scenarios = Record<string, Scenario>;
