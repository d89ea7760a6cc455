import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import adhanRecording from '../../../assets/sounds/adhan.m4a';
import type { AudioService } from '../audio';
import type { Logger } from '../logger';

// The player reports no end if Android's ringer is muted or another app interrupts it.
const IDLE_CHECK_INTERVAL_MS = 10_000;

function playUntilStopped(player: AudioPlayer, signal: AbortSignal): Promise<void> {
  let intervalId: ReturnType<typeof setInterval> | undefined;
  return new Promise<void>((resolve, reject) => {
    intervalId = setInterval(() => {
      if (!player.playing) {
        resolve();
      }
    }, IDLE_CHECK_INTERVAL_MS);
    signal.addEventListener('abort', () => resolve());
    player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
      if (error) {
        reject(new Error(`The audio player reported the error "${error}"`));
      } else if (didJustFinish) {
        resolve();
      }
    });
    player.play();
  }).finally(() => clearInterval(intervalId));
}

export function createPhoneAudio(logger: Logger): AudioService {
  return {
    playAdhan: async ({ playsInSilentMode, signal }) => {
      await setAudioModeAsync({ playsInSilentMode, interruptionMode: 'doNotMix' }).catch(
        (error: unknown) => logger.logError('setAudioModeAsync failed', error),
      );
      if (signal.aborted) {
        return;
      }
      const player = createAudioPlayer(adhanRecording);
      try {
        await playUntilStopped(player, signal);
      } finally {
        // `remove` only unregisters the player, and neither stops nor frees it.
        player.pause();
        player.remove();
        player.release();
      }
    },
  };
}
