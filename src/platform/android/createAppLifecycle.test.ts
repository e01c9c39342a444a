import { DeviceEventEmitter } from 'react-native';

import { createAppLifecycle } from './createAppLifecycle';

// React Native's own AppState runs here, over a native module in a process without an activity.
jest.unmock('react-native/Libraries/AppState/AppState');
jest.mock('react-native/Libraries/AppState/NativeAppState', () => ({
  getConstants: () => ({ initialAppState: 'background' }),
  getCurrentAppState() {},
}));

function emitAppState(state: 'active' | 'background') {
  DeviceEventEmitter.emit('appStateDidChange', { app_state: state });
}

describe('createAppLifecycle', () => {
  const appLifecycle = createAppLifecycle();

  afterEach(() => emitAppState('background'));

  it('is in the foreground only while the activity is resumed', () => {
    expect(appLifecycle.isForeground()).toBe(false);

    emitAppState('active');

    expect(appLifecycle.isForeground()).toBe(true);
  });

  it('reports each change once', () => {
    const listener = jest.fn();
    appLifecycle.subscribeToForeground(listener);

    emitAppState('active');
    emitAppState('active');
    emitAppState('background');

    expect(listener.mock.calls).toEqual([[true], [false]]);
  });

  it('reports nothing to a removed listener', () => {
    const listener = jest.fn();
    const unsubscribe = appLifecycle.subscribeToForeground(listener);

    unsubscribe();
    emitAppState('active');

    expect(listener).not.toHaveBeenCalled();
  });
});
