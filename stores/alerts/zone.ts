import { passedOverAlerts } from '@/rules/alerts/plan';
import { noteZoneChange, withPassedOverTold } from '@/rules/alerts/zoneChange';
import { withDevice } from '@/rules/records/records';
import { whenRead } from '@/rules/records/unread';
import { currentMoment } from '@/stores/clock';
import { ports } from '@/stores/ports';
import { changeDevice, commit, currentRecords, useAllRecords } from '@/stores/records';
import { alertWording } from './wording';

/** Notes what a new zone does to the alerts, and forgets a note by a wrong clock. Gives true if the zone is new. */
export async function followZone(mayAlert: boolean): Promise<boolean> {
  const [records, now] = [currentRecords(), currentMoment()];
  const { lastZone, zoneChange } = records.device;
  if (lastZone === undefined || lastZone === now.zone) {
    if (zoneChange && Date.parse(zoneChange.at) > now.instant)
      await changeDevice({ zoneChange: undefined });
    return false;
  }
  const held = mayAlert ? await ports().scheduler.listPending() : null;
  await changeDevice({
    lastZone: now.zone,
    zoneChange: await whenRead(() => noteZoneChange(records, lastZone, now, held)),
  });
  return true;
}

export function usePassedOverAlerts(): ReturnType<typeof passedOverAlerts> {
  const records = useAllRecords();
  return passedOverAlerts(records, currentMoment(), alertWording(records));
}

export function dismissPassedOverAlerts(): Promise<boolean> {
  return commit((records) => {
    const { zoneChange } = records.device;
    return withDevice(records, { zoneChange: zoneChange && withPassedOverTold(zoneChange) });
  });
}
