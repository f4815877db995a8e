import { useNavigation } from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { ProgressScreen } from '@/app/jobs/ProgressScreen';
import { useJob } from '@/app/jobs/useJob';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { Banner } from '@/components/ui/Banner';
import { BackButton } from '@/components/ui/Dock';
import { Headline } from '@/components/ui/Headline';
import { Hint } from '@/components/ui/Hint';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { formatBytes } from '@/rules/documents/size';
import { describeLastBackup } from '@/rules/settings/lastBackup';
import { countOf, joinDetails } from '@/rules/words';
import {
  confirmBackupSaved,
  type MadeBackup,
  makeBackup,
  shareBackup,
} from '@/stores/backup/backUp';
import { estimateBackupBytes } from '@/stores/backup/writeBackup';
import { useDayMoment } from '@/stores/clock';
import { useAllRecords } from '@/stores/records';
import { CountTable } from './CountTable';

const NOT_WRITTEN = 'Could not write the backup. Nothing was lost.';

function SavedQuestion({ backup }: { backup: MadeBackup }): ReactNode {
  const navigation = useNavigation();
  const size = formatBytes(backup.sizeBytes, useFormat().decimalMark);
  async function confirmSaved(): Promise<void> {
    if ((await confirmBackupSaved(backup)) && navigation.isFocused()) navigation.goBack();
  }
  return (
    <Screen
      eyebrow="One step left"
      title="Backup"
      dock={
        <>
          <BackButton />
          <Button label="Share again" grow onPress={() => shareBackup(backup)} />
          <Button label="I saved it" variant="solid" grow onPress={confirmSaved} />
        </>
      }
    >
      <ScrollArea tabIndex={0}>
        <Headline
          icon={FileCheck}
          title="Did you save the file?"
          text="Daykeep cannot see where it went. It counts as a backup once you have saved it somewhere off this phone."
        />
        {backup.missingFiles > 0 && (
          <Banner
            icon={TriangleAlert}
            text={`${countOf(backup.missingFiles, 'document')} had no file on this phone to include.`}
          />
        )}
        <Row title={backup.name} detail={joinDetails(size, 'not encrypted')} />
      </ScrollArea>
    </Screen>
  );
}

export function BackupScreen(): ReactNode {
  const records = useAllRecords();
  const day = useDayMoment();
  const { decimalMark } = useFormat();
  const { fraction, error, run, cancel } = useJob('backing up', NOT_WRITTEN);
  const [made, setMade] = useState<MadeBackup>();

  async function backUp(): Promise<void> {
    const backup = await run(makeBackup);
    if (!backup) return;
    setMade(backup);
    await shareBackup(backup);
  }

  if (made) return <SavedQuestion backup={made} />;
  if (fraction !== null) {
    return (
      <ProgressScreen
        title="Backup"
        activity="Writing the backup"
        fraction={fraction}
        onCancel={cancel}
      />
    );
  }
  const size = formatBytes(estimateBackupBytes(records, records.documents.all()), decimalMark);
  return (
    <Screen
      eyebrow={describeLastBackup(records.device, day)}
      title="Backup"
      dock={
        <>
          <BackButton />
          <Button label="Back up" icon={Share} variant="solid" grow onPress={backUp} />
        </>
      }
    >
      {/* The key scrolls a new error into view. */}
      <ScrollArea key={error} tabIndex={0}>
        {error !== null && <Banner icon={TriangleAlert} tone="bad" text={error} />}
        <Banner
          icon={LockOpen}
          tone="muted"
          text="The file is not encrypted: anyone who has it can read it. Keep it somewhere safe, off this phone."
        />
        <CountTable columns={[{ title: 'In the file', records }]} />
        <Hint>One file of about {size}, with your history and settings too.</Hint>
      </ScrollArea>
    </Screen>
  );
}
