export type ScreenWakeService = object;
