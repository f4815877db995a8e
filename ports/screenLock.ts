export interface ScreenLock {
  /** Whether the phone has a passcode or biometrics to ask for. */
  isAvailable(): Promise<boolean>;
  /**
   * Shows the phone's own prompt, in place of any earlier one. Gives false when it is cancelled or
   * failed. A prompt that starts as the user leaves may not end until the next one replaces it.
   */
  authenticate(reason: string): Promise<boolean>;
  hideInAppSwitcher(hidden: boolean): Promise<void>;
}
