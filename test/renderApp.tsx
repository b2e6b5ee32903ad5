import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { App } from '../src/app/App';
import { createStores } from '../src/store/createStores';
import { createTestServices, TODAY } from './createTestServices';
import { seedStorage } from './seedStorage';

/** Long enough for a sheet to open or close, and shorter than the fake ad's load and the sensor poll. */
const TRANSITION_MS = 500;

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns the services of a phone on which the app stored `seed`. The app was last open today. */
export function createOnboardedServices(seed = {}) {
  const services = createTestServices();
  seedStorage(services.storage, { today: TODAY, ...seed });
  return services;
}

/** Starts the app as a new process would, and waits for its first refresh. */
export async function renderApp(services, AdPlayerView = () => null) {
  const stores = createStores(services);
  render(<App services={services} stores={stores} AdPlayerView={AdPlayerView} />);
  await advanceTime(0);
  return stores;
}

export async function relaunchApp(services) {
  screen.unmount();
  await renderApp(services);
}

export async function setAppState(services, appState) {
  act(() => services.appLifecycle.setAppState(appState));
  await advanceTime(0);
}

export async function simulateForeground(services) {
  await setAppState(services, 'background');
  await setAppState(services, 'foreground');
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(TRANSITION_MS);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function openTab(name) {
  fireEvent.press(screen.getByLabelText(name));
  await advanceTime(0);
}

export async function openSettings(services = createOnboardedServices()) {
  await renderApp(services);
  await openTab('Settings');
  return services;
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function setSwitch(label, isOn) {
  fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
  await advanceTime(0);
}

export async function pullToRefresh() {
  act(() => {
    screen.getByTestId('home-scroll').props.refreshControl.props.onRefresh();
  });
  await advanceTime(0);
}

export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(TRANSITION_MS);
}
