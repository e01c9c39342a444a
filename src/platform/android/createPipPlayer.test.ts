import { defineExpoModule } from '@tests/support/native/defineExpoModule';

/** Runs expo-audio's JavaScript over a native module that behaves as its `AudioModule.kt` does. */
function createAdapter() {
  jest.resetModules();
  const nativePlayers: FakeNativePlayer[] = [];

  class FakeNativePlayer {
    loop = false;
    muted = false;
    isRegistered = true;
    isReleased = false;
    currentStatus = { currentTime: 0, playing: false, isBuffering: false };

    constructor() {
      nativePlayers.push(this);
    }

    async seekTo(seconds: number) {
      this.currentStatus.currentTime = seconds;
    }

    play() {
      if (this.isReleased) {
        throw new Error('Cannot use shared object that was already released');
      }
      this.currentStatus.playing = true;
    }

    remove() {
      this.isRegistered = false;
    }

    release() {
      this.isReleased = true;
    }
  }

  const { setAudioModeAsync } = defineExpoModule('ExpoAudio', {
    AudioPlayer: FakeNativePlayer,
    AudioRecorder: class {},
    setAudioModeAsync: jest.fn().mockResolvedValue(null),
  });
  const { createPipPlayer } =
    jest.requireActual<typeof import('./createPipPlayer')>('./createPipPlayer');
  return { nativePlayers, setAudioModeAsync, pipPlayer: createPipPlayer() };
}

test('creates no native player until the loop starts', () => {
  expect(createAdapter().nativePlayers).toEqual([]);
});

test('starts a muted loop at the given position', async () => {
  const { nativePlayers, pipPlayer } = createAdapter();

  await pipPlayer.startLoop(37_400);

  expect(nativePlayers).toMatchObject([
    { loop: true, muted: true, currentStatus: { currentTime: 37.4, playing: true } },
  ]);
});

test('plays in the background without taking audio focus', async () => {
  const { setAudioModeAsync, pipPlayer } = createAdapter();

  await pipPlayer.startLoop(0);

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
});

test('reports the position in milliseconds', async () => {
  const { pipPlayer } = createAdapter();
  await pipPlayer.startLoop(0);

  await pipPlayer.seekToPosition(12_500);

  expect(pipPlayer.getPositionMs()).toBe(12_500);
});

test('reports no position while the player buffers', async () => {
  const { nativePlayers, pipPlayer } = createAdapter();
  await pipPlayer.startLoop(37_400);

  nativePlayers[0]!.currentStatus.isBuffering = true;

  expect(pipPlayer.getPositionMs()).toBeNull();
});

test('unmutes the native player', async () => {
  const { nativePlayers, pipPlayer } = createAdapter();
  await pipPlayer.startLoop(0);

  pipPlayer.setMuted(false);

  expect(nativePlayers).toMatchObject([{ muted: false }]);
});

test('frees the native player when the loop stops', async () => {
  const { nativePlayers, pipPlayer } = createAdapter();
  await pipPlayer.startLoop(0);

  pipPlayer.stopLoop();

  expect(nativePlayers).toMatchObject([{ isRegistered: false, isReleased: true }]);
});

test('does not play a loop that was stopped while it started', async () => {
  const { nativePlayers, pipPlayer } = createAdapter();

  const start = pipPlayer.startLoop(0);
  pipPlayer.stopLoop();
  await start;

  expect(nativePlayers).toMatchObject([{ currentStatus: { playing: false } }]);
});
