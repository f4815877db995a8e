import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Banner } from '@/components/ui/Banner';
import { isBackupOverdue } from '@/rules/backup/standing';
import { describeLastBackup } from '@/rules/settings/lastBackup';
import { useDayMoment } from '@/stores/clock';
import { changeSettings, useRecords } from '@/stores/records';

export function BackupNudge(): ReactNode {
  const navigation = useNavigation();
  const settings = useRecords((records) => records.settings);
  const day = useDayMoment();
  return (
    isBackupOverdue(settings, day.today) && (
      <Banner icon={Archive} tone="muted" text={describeLastBackup(settings, day)}>
        <Button label="Back up" small onPress={() => navigation.navigate('Backup')} />
        <Button
          label="Dismiss the backup reminder"
          icon={X}
          iconOnly
          small
          onPress={() => changeSettings({ backupNudgeDismissedOn: day.today })}
        />
      </Banner>
    )
  );
}
