import { getElement } from '../pages/getElement';
import { getScenario } from '../scenarios';
import { createAppHost } from './appHost';
import { createDevice } from './device';
import { createDeviceControls } from './deviceControls';
import { installDisplayControls } from './display';
import { playScenario } from './playScenario';
import { serializeControls } from './previewControls';
import { createScenarioProfile, openPersistentProfile } from './profile';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';
import { startStatusBar } from './systemUi';

function reportFailure(error: Error): void {
  getElement('preview-error').textContent = error.message;
  document.documentElement.dataset.previewStatus = 'failed';
}

async function startPhone(): Promise<void> {
  const parameters = new URLSearchParams(window.location.search);
  const displayControls = installDisplayControls();
  const scenarioName = parameters.get('scenario');
  const scenario = scenarioName ? getScenario(scenarioName) : null;
  const device = createDevice(scenario ? createScenarioProfile(scenario) : openPersistentProfile());
  const appHost = createAppHost(device, getElement('app'));

  async function launchApp(): Promise<void> {
    await displayControls.setFontScale(Number(parameters.get('fontScale') ?? 1));
    // A phone has the fonts before the first layout.
    await Promise.all([...document.fonts].map(font => font.load()));
    await appHost.relaunchApp();
    if (scenario) {
      await playScenario(scenario, device);
    }
    document.documentElement.dataset.previewStatus = 'ready';
  }

  startStatusBar(device);
  suppressClickAfterDrag();
  const startup = launchApp().catch(reportFailure);
  window.previewControls = {
    ...serializeControls({ ...appHost, ...createDeviceControls(device) }, startup),
    ...displayControls,
  };
}

startPhone().catch(reportFailure);
