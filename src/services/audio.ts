export interface PlaybackOptions {
  /** Whether the adhan is audible while the phone is muted. */
  playsInSilentMode: boolean;
  /** Aborting it stops the playback. */
  signal: AbortSignal;
}

export interface AudioService {
  /** Resolves when the full recording ends or is stopped, and rejects if it cannot be played. */
  playAdhan: (options: PlaybackOptions) => Promise<void>;
}
