export const FADE_MS = 125;
export const TICK_MS = 180;
export const TOAST_MS = 3500;
export const LONG_TOAST_MS = 7000;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MINUTES = 1440;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;
/** Both systems take a second tap within this time as part of a double tap. */
export const DOUBLE_TAP_MS = 300;
