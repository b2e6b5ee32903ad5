import { createFakeAppState } from '../../test/nativeFakes/appState';
import { createAppLifecycle } from './appLifecycle';

function setUpListener() {
  const appState = createFakeAppState('active');
  const listener = jest.fn();
  const unsubscribe = createAppLifecycle(appState).subscribeToAppState(listener);
  return { appState, listener, unsubscribe };
}

test.each([
  ['active', 'foreground'],
  ['inactive', 'foreground'],
  ['background', 'background'],
])('reports a launch in the %s status as %s', (status, expected) => {
  expect(createAppLifecycle(createFakeAppState(status)).getAppState()).toBe(expected);
});

test('reaches the foreground when the activity resumes after JavaScript has started', () => {
  const appState = createFakeAppState('background');
  const appLifecycle = createAppLifecycle(appState);

  appState.emitStatus('active');

  expect(appLifecycle.getAppState()).toBe('foreground');
});

test('reports no change for a system prompt on iOS', () => {
  const { appState, listener } = setUpListener();

  appState.emitStatus('inactive');
  appState.emitStatus('active');

  expect(listener).not.toHaveBeenCalled();
});

test('reports leaving the app and returning to it once each', () => {
  const { appState, listener } = setUpListener();

  appState.emitStatus('inactive');
  appState.emitStatus('background');
  appState.emitStatus('active');
  appState.emitStatus('active');

  expect(listener.mock.calls).toEqual([['background'], ['foreground']]);
});

test('does not call a listener that has unsubscribed', () => {
  const { appState, listener, unsubscribe } = setUpListener();

  unsubscribe();
  appState.emitStatus('background');

  expect(listener).not.toHaveBeenCalled();
});
