import { create } from 'zustand';
import type { AlertPermission } from '@/ports/notificationScheduler';

interface AlertStatus {
  /** Null until the phone has been asked. */
  permission: AlertPermission | null;
  /** How many alerts are pending, or would be with permission. */
  wanted: number;
  /** When the scheduled alerts run out; null when they cover everything. */
  scheduledUntil: number | null;
  /** The phone turned alerts down although it has permission. */
  refused: boolean;
  /** The user has switched off a kind of alert that is pending. */
  switchedOff: boolean;
}

export const useAlertStatus = create<AlertStatus>(() => ({
  permission: null,
  wanted: 0,
  scheduledUntil: null,
  refused: false,
  switchedOff: false,
}));
