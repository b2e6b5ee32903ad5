import { configure, fireEvent, screen, waitFor } from '@testing-library/dom';
import type { Scenario, ScenarioAction } from '../scenarios/Scenario';
import type { Device } from './device';

/** react-native-web gives each enabled pressable this tab index. Covered screens are hidden. */
const ENABLED_CONTROL_SELECTOR = '[tabindex="0"]:not([aria-hidden="true"] *)';

// The default error message includes the whole DOM.
configure({ asyncUtilTimeout: 20_000, getElementError: message => new Error(message ?? '') });

function getEnabledControl(label: string | RegExp): HTMLElement {
  const control = screen
    .queryAllByLabelText(label)
    .find(element => element.matches(ENABLED_CONTROL_SELECTOR));
  if (control === undefined) {
    throw new Error(`no enabled control has the label "${label}"`);
  }
  return control;
}

async function performAction(action: ScenarioAction, { deviceStore }: Device): Promise<void> {
  if ('press' in action) {
    fireEvent.click(await waitFor(() => getEnabledControl(action.press)));
  } else if ('fill' in action) {
    fireEvent.change(await screen.findByTestId(action.fill), { target: { value: action.text } });
  } else if ('muteVideo' in action) {
    for (const video of document.querySelectorAll('video')) {
      video.muted = true;
    }
  } else {
    deviceStore.setState(action.changeDevice);
  }
}

/** Acts as a user until the app shows the scenario's state. */
export async function playScenario(scenario: Scenario, device: Device): Promise<void> {
  for (const action of scenario.actions ?? []) {
    await performAction(action, device);
    await new Promise(requestAnimationFrame);
  }
  await screen.findAllByText(scenario.expectedText);
}
