import { defineExpoModule } from '@tests/support/native/defineExpoModule';

const TARGET = {
  title: 'Enter 14:33',
  dateText: 'Saturday, 9 January 2027',
  instruction: 'Press OK on the long pip',
  dueMonotonicMs: 20_000.5,
  expiryMonotonicMs: 21_000.5,
};

function createAdapter() {
  jest.resetModules();
  const nativeModule = defineExpoModule('CountdownOverlay', { startCountdown: jest.fn() });
  const { createCountdownOverlay } = jest.requireActual<typeof import('./createCountdownOverlay')>(
    './createCountdownOverlay',
  );
  return { nativeModule, overlay: createCountdownOverlay() };
}

test('passes the targets to the service before it returns, so that a stop cannot overtake them', () => {
  const { nativeModule, overlay } = createAdapter();

  void overlay.startCountdown([TARGET]);

  expect(nativeModule.startCountdown).toHaveBeenCalledWith([TARGET]);
});

test('rejects when Android refuses to start the service', async () => {
  const { nativeModule, overlay } = createAdapter();
  nativeModule.startCountdown.mockImplementation(() => {
    throw new Error('Not allowed to start service');
  });

  await expect(overlay.startCountdown([TARGET])).rejects.toThrow('Not allowed to start service');
});

test('reports dismissals until the listener unsubscribes', () => {
  const { nativeModule, overlay } = createAdapter();
  const listener = jest.fn();
  const unsubscribe = overlay.subscribeToDismissals(listener);

  nativeModule.emitEvent('onDismiss');
  unsubscribe();
  nativeModule.emitEvent('onDismiss');

  expect(listener).toHaveBeenCalledTimes(1);
});
