export interface ScreenLock {
  /** Whether the phone has a passcode or biometrics to ask for. */
  isAvailable(): Promise<boolean>;
  /** Shows the phone's own prompt. Gives false when it is cancelled or failed. */
  authenticate(reason: string): Promise<boolean>;
  hideInAppSwitcher(hidden: boolean): Promise<void>;
}
