import type { Loose } from '@/rules/records/parse';
import { type Steps } from '@/rules/steps';
import { toVersion2 } from './version2';

/** The settings, this phone's state if there is any, and an array of rows for each collection. */
export type StoredData = Loose & { settings: Loose; device?: Loose };

/** The first takes version 1 to 2. A step that has been released is never changed. */
const MIGRATIONS: ((data: StoredData) => Steps<StoredData>)[] = [toVersion2];

export const SCHEMA_VERSION = MIGRATIONS.length + 1;

export function isKnownVersion(version: unknown): version is number {
  return Number.isInteger(version) && Number(version) >= 1 && Number(version) <= SCHEMA_VERSION;
}

/** Brings what storage, a snapshot or a backup holds up to the present format. */
export function* migrateInSteps(data: StoredData, version: number): Steps<StoredData> {
  let migrated = data;
  for (const step of MIGRATIONS.slice(version - 1)) migrated = yield* step(migrated);
  return { ...migrated, settings: { ...migrated.settings, schemaVersion: SCHEMA_VERSION } };
}
