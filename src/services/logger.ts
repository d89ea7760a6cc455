/** Writes to the device's own log. Nothing is sent anywhere. */
export interface Logger {
  logError: (message: string, error: unknown) => void;
}
