import { type ReactNode, useState } from 'react';
import { ProgressScreen } from '@/app/jobs/ProgressScreen';
import { useJob } from '@/app/jobs/useJob';
import type { RouteProps } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { FileCheck, FolderDown, Share, TriangleAlert } from '@/components/icons/glyphs';
import { Banner } from '@/components/ui/Banner';
import { BackButton } from '@/components/ui/Dock';
import { Headline } from '@/components/ui/Headline';
import { Hint } from '@/components/ui/Hint';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { describeInvalidRows } from '@/rules/backup/invalidRows';
import { formatBytes } from '@/rules/documents/size';
import { describeLastBackup } from '@/rules/settings/lastBackup';
import { countOf, joinDetails } from '@/rules/words';
import {
  confirmBackupSaved,
  type MadeBackup,
  makeBackup,
  shareBackup,
} from '@/stores/backup/backUp';
import { saveToFolder } from '@/stores/backup/folderCopies';
import { estimateBackupBytes } from '@/stores/backup/writeBackup';
import { useDayMoment } from '@/stores/clock';
import { ports } from '@/stores/ports';
import { useAllRecords } from '@/stores/records';
import { CountTable } from './CountTable';
import { FooterButton } from './FooterButton';
import { type KeyStep, KeySteps, ProtectionFields } from './Protection';

const NOT_WRITTEN = 'Could not write the backup. Nothing was lost.';

interface BackupFlowProps {
  /** The dock's first control. */
  leave: ReactNode;
  onDone(): void;
}

function MadeScreen({
  backup,
  leave,
  onDone,
}: BackupFlowProps & { backup: MadeBackup }): ReactNode {
  const size = formatBytes(backup.sizeBytes, useFormat().decimalMark);
  const { savedTo, missingFiles, invalid } = backup;
  async function confirmSaved(): Promise<void> {
    if (await confirmBackupSaved(backup)) onDone();
  }
  return (
    <Screen
      eyebrow={savedTo ? 'Checked and saved' : 'One step left'}
      title="Backup"
      dock={
        savedTo ? (
          <Button label="Done" variant="solid" grow onPress={onDone} />
        ) : (
          <>
            {leave}
            <Button label="Share again" grow onPress={() => shareBackup(backup)} />
            <Button label="I saved it" variant="solid" grow onPress={confirmSaved} />
          </>
        )
      }
    >
      <ScrollArea tabIndex={0}>
        <Headline
          icon={FileCheck}
          title={savedTo ? `Saved to ${savedTo}` : 'Did you save the file?'}
          text={
            savedTo
              ? 'If that folder is only on this phone, copy the file somewhere else too.'
              : 'Daykeep cannot see where it went. It counts as a backup once you have saved it somewhere off this phone.'
          }
        />
        {missingFiles > 0 && (
          <Banner
            icon={TriangleAlert}
            text={`${countOf(missingFiles, 'document')} had no file on this phone to include.`}
          />
        )}
        {invalid.length > 0 && (
          <Banner
            icon={TriangleAlert}
            text={`Everything will restore except ${describeInvalidRows(invalid)}.`}
          />
        )}
        <Row
          title={backup.name}
          detail={joinDetails(size, backup.isProtected ? 'protected' : 'not encrypted')}
        />
      </ScrollArea>
    </Screen>
  );
}

/** It needs no navigator, as the error screen has none. */
export function BackupFlow(props: BackupFlowProps): ReactNode {
  const records = useAllRecords();
  const day = useDayMoment();
  const { decimalMark } = useFormat();
  const { fraction, error, run, cancel } = useJob('backing up', NOT_WRITTEN);
  const [made, setMade] = useState<MadeBackup>();
  const [keyStep, setKeyStep] = useState<KeyStep>();

  async function backUp(): Promise<void> {
    const backup = await run(makeBackup);
    if (!backup) return;
    setMade(backup);
    await shareBackup(backup);
  }

  if (keyStep) return <KeySteps at={keyStep} onStep={setKeyStep} />;
  if (made) return <MadeScreen backup={made} {...props} />;
  if (fraction !== null) {
    return (
      <ProgressScreen
        title="Backup"
        activity="Writing and checking the backup"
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
      footer={
        ports().folders && (
          <FooterButton
            label="Save to a folder"
            icon={FolderDown}
            onPress={() => run(saveToFolder).then((saved) => saved && setMade(saved))}
          />
        )
      }
      dock={
        <>
          {props.leave}
          <Button label="Back up" icon={Share} variant="solid" grow onPress={backUp} />
        </>
      }
    >
      {/* The key scrolls a new error into view. */}
      <ScrollArea key={error} tabIndex={0}>
        {error !== null && <Banner icon={TriangleAlert} tone="bad" text={error} />}
        <ProtectionFields onStep={setKeyStep} />
        <CountTable columns={[{ title: 'In the file', records }]} />
        <Hint>One file of about {size}, with your history and settings too.</Hint>
      </ScrollArea>
    </Screen>
  );
}

export function BackupScreen({ navigation }: RouteProps<'Backup'>): ReactNode {
  return (
    <BackupFlow
      leave={<BackButton />}
      onDone={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
