import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { FakeLogger } from '../../../dev/stand-ins/fake-logger';
import { createPhoneAudio } from './audio';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(() => Promise.resolve()),
}));

jest.useFakeTimers();

function requestPlayback() {
  const player = {
    addListener: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(player);
  const controller = new AbortController();
  const completion = createPhoneAudio(new FakeLogger()).playAdhan({
    playsInSilentMode: false,
    signal: controller.signal,
  });
  return { player, controller, completion };
}

async function startPlayback() {
  const playback = requestPlayback();
  await jest.advanceTimersByTimeAsync(0);
  return { ...playback, emitStatus: playback.player.addListener.mock.lastCall[1] };
}

it('pauses other apps’ audio and passes on playsInSilentMode', async () => {
  await startPlayback();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    playsInSilentMode: false,
    interruptionMode: 'doNotMix',
  });
});

it('releases the player when the recording ends', async () => {
  const { player, emitStatus, completion } = await startPlayback();

  emitStatus({ didJustFinish: true, error: null });
  await completion;

  expect(player.release).toHaveBeenCalledTimes(1);
});

it('pauses the player when the signal aborts', async () => {
  const { player, controller, completion } = await startPlayback();

  controller.abort();
  await completion;

  expect(player.pause).toHaveBeenCalledTimes(1);
});

it('plays nothing when the signal aborts while the audio mode is being set', async () => {
  const { player, controller, completion } = requestPlayback();

  controller.abort();
  await completion;

  expect(player.play).not.toHaveBeenCalled();
});

it.each([
  [false, 1],
  [true, 0],
])('after 10 s with playing %s has released %i players', async (isPlaying, expectedCount) => {
  const { player } = await startPlayback();
  player.playing = isPlaying;

  await jest.advanceTimersByTimeAsync(10_000);

  expect(player.release).toHaveBeenCalledTimes(expectedCount);
});

it('rejects with the player’s error', async () => {
  const { emitStatus, completion } = await startPlayback();

  emitStatus({ didJustFinish: false, error: 'Source error' });

  await expect(completion).rejects.toThrow('Source error');
});
