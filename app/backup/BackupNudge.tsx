import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Banner } from '@/components/ui/Banner';
import { isBackupOverdue } from '@/rules/backup/status';
import { describeLastBackup } from '@/rules/settings/lastBackup';
import { useDayMoment } from '@/stores/clock';
import { changeDevice, useRecords } from '@/stores/records';

export function BackupNudge(): ReactNode {
  const navigation = useNavigation();
  const device = useRecords((records) => records.device);
  const day = useDayMoment();
  return (
    isBackupOverdue(device, day.today) && (
      <Banner icon={Archive} tone="muted" text={describeLastBackup(device, day)}>
        <Button label="Back up" small onPress={() => navigation.navigate('Backup')} />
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
