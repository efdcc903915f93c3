export interface OnboardingFlag {
  isOnboarded(): Promise<boolean>;
  setOnboarded(isOnboarded: boolean): Promise<void>;
}
