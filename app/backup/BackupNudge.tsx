import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Archive, TriangleAlert, X } from '@/components/icons/glyphs';
import { Banner } from '@/components/ui/Banner';
import { isBackupOverdue } from '@/rules/backup/status';
import { describeLastBackup } from '@/rules/settings/lastBackup';
import { useDailyCopy } from '@/stores/backup/folderCopies';
import { useSnapshotStatus } from '@/stores/backup/upkeep';
import { useDayMoment } from '@/stores/clock';
import { changeDevice, useRecords } from '@/stores/records';

/** One line at most: what has stopped working, or else that a backup is overdue. */
export function BackupNudge(): ReactNode {
  const navigation = useNavigation();
  const device = useRecords((records) => records.device);
  const day = useDayMoment();
  const snapshotProblem = useSnapshotStatus((status) => status.problem);
  const copyProblem = useDailyCopy((status) => status.problem);
  const backUp = <Button label="Back up" small onPress={() => navigation.navigate('Backup')} />;
  const problem =
    snapshotProblem ??
    (device.dailyCopy && copyProblem && `The daily copy has stopped. ${copyProblem}`);
  if (problem) {
    return (
      <Banner icon={TriangleAlert} text={problem}>
        {backUp}
      </Banner>
    );
  }
  return (
    isBackupOverdue(device, day.today) && (
      <Banner icon={Archive} tone="muted" text={describeLastBackup(device, day)}>
        {backUp}
        <Button
          label="Dismiss the backup reminder"
          icon={X}
          iconOnly
          small
          onPress={() => changeDevice({ backupNudgeDismissedOn: day.today })}
        />
      </Banner>
    )
  );
}
