export interface ScreenLock {
  /** Whether the phone has a passcode or biometrics to ask for. */
  isAvailable(): Promise<boolean>;
}
