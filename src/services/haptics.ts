export interface HapticsService {
  playSelection: () => void;
}
