export interface ScreenWakeService {
  /** Prevents the screen from turning off until the returned function is called. */
  acquireLock: () => () => void;
}
