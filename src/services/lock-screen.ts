export type LockScreenService = object;
