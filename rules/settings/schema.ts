import * as v from 'valibot';
import { PALETTE_IDS } from '@/constants/palettes';
import { occurrenceSchema } from '@/rules/agenda/schema';
import { reportOptionsSchema } from '@/rules/health/schema';
import { SCHEMA_VERSION } from '@/rules/migrations/migrate';
import { limitSchema } from '@/rules/money/schema';
import { PLANNER_VIEWS } from '@/rules/planner/periods';
import { dayField, localTimeField, soundField, timestampField } from '@/rules/records/fields';
import { clockLogSchema } from '@/rules/time/clockLog';
import { DAY_ENDS } from '@/rules/time/moment';

export const settingsSchema = v.object({
  currencySymbol: v.string(),
  weekStart: v.picklist([0, 1]),
  defaultSound: soundField,
  schemaVersion: v.literal(SCHEMA_VERSION),
  palette: v.optional(v.picklist(PALETTE_IDS)),
  /** Absent follows the phone, as does `clock24`. */
  scheme: v.optional(v.picklist(['light', 'dark'])),
  clock24: v.optional(v.boolean()),
  /** Absent is midnight. */
  dayEndsAt: v.optional(v.picklist(DAY_ENDS)),
  hideAlertTitles: v.optional(v.boolean()),
  budget: v.optional(limitSchema),
  /** The unit last used for each type of vital. */
  lastUnits: v.optional(v.record(v.string(), v.string())),
  /** The unit chosen for a vital's chart. Absent follows `lastUnits`. */
  chartUnits: v.optional(v.record(v.string(), v.string())),
  report: v.optional(reportOptionsSchema),
});

/** What belongs to this phone. No backup carries it, and no restore replaces it. */
export const deviceStateSchema = v.object({
  appLock: v.optional(v.boolean()),
  clock: v.optional(clockLogSchema),
  plannerView: v.optional(v.picklist(PLANNER_VIEWS)),
  /** The zone in which the pending alerts were scheduled. */
  lastZone: v.optional(v.string()),
  /** The alerts that the last change of zone brought round again (`rung`) or jumped over. */
  zoneChange: v.optional(
    v.object({
      at: timestampField,
      alerts: v.array(
        v.object({
          occurrence: occurrenceSchema,
          time: localTimeField,
          fate: v.picklist(['rung', 'passed', 'told']),
        }),
      ),
    }),
  ),
  lastBackupAt: v.optional(timestampField),
  /** The day of the oldest change that no backup holds. */
  unbackedSince: v.optional(dayField),
  backupNudgeDismissedOn: v.optional(dayField),
  /** Present while backups are protected. The recovery key itself is in the key store. */
  backupKeyChecksum: v.optional(v.string()),
  dailyCopy: v.optional(
    v.object({
      folder: v.object({ address: v.string(), name: v.string() }),
      /** The addresses of the files that Daykeep put there, newest first. It removes no others. */
      copies: v.array(v.string()),
      madeOn: v.optional(dayField),
      /** The first attempt since then. */
      begunOn: v.optional(dayField),
    }),
  ),
  /** An Erase has been saved, and has still to remove the snapshots, the log and the key. */
  erasing: v.optional(v.boolean()),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type DeviceState = v.InferOutput<typeof deviceStateSchema>;
