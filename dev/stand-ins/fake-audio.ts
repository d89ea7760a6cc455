import type { AudioService, PlaybackOptions } from '../../src/services';

export class FakeAudio implements AudioService {
  /** The playbacks in progress. `finishRecording` simulates the end of the recording. */
  readonly playbacks = new Set<{ playsInSilentMode: boolean; finishRecording: () => void }>();

  playAdhan = ({ playsInSilentMode, signal }: PlaybackOptions): Promise<void> =>
    new Promise((resolve) => {
      const playback = {
        playsInSilentMode,
        finishRecording: (): void => {
          this.playbacks.delete(playback);
          resolve();
        },
      };
      this.playbacks.add(playback);
      signal.addEventListener('abort', playback.finishRecording);
      if (signal.aborted) {
        playback.finishRecording();
      }
    });
}
