import type { ReactNode } from 'react';
import type { RouteProps } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { KeyRound, Trash, TriangleAlert } from '@/components/icons/glyphs';
import { Banner } from '@/components/ui/Banner';
import { BackButton } from '@/components/ui/Dock';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { confirm } from '@/components/ui/sheets/confirm';
import { describeLastBackup } from '@/rules/settings/lastBackup';
import { eraseEverything } from '@/stores/backup/erase';
import { useDayMoment } from '@/stores/clock';
import { useAllRecords } from '@/stores/records';
import { CountTable } from './CountTable';
import { FooterButton } from './FooterButton';

export function EraseScreen({ navigation }: RouteProps<'Erase'>): ReactNode {
  const records = useAllRecords();
  const day = useDayMoment();

  async function erase(): Promise<void> {
    const sure = await confirm({
      title: 'Erase everything?',
      text: records.device.unbackedSince
        ? 'This cannot be undone, and you have changes that are in no backup.'
        : 'This cannot be undone. Only a backup file can bring anything back.',
      confirmLabel: 'Erase everything',
      destructive: true,
    });
    if (sure && (await eraseEverything())) navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  return (
    <Screen
      eyebrow={describeLastBackup(records.device, day)}
      title="Erase everything"
      // Above the dock, so that a double tap cannot also answer the question.
      footer={<FooterButton label="Erase" icon={Trash} variant="danger" onPress={erase} />}
      dock={
        <>
          <BackButton />
          <Button
            label="Back up first"
            variant="solid"
            grow
            onPress={() => navigation.navigate('Backup')}
          />
        </>
      }
    >
      <ScrollArea tabIndex={0}>
        <Banner
          icon={TriangleAlert}
          text="Every record, document, setting, alert and snapshot will be removed from this phone."
        />
        {records.device.backupKeyChecksum !== undefined && (
          <Banner
            icon={KeyRound}
            text="The recovery key goes too. Only your own copy of it will open your protected backups."
          />
        )}
        <CountTable columns={[{ title: 'To erase', records }]} />
        <Hint>Backup files that you have saved elsewhere are not touched.</Hint>
      </ScrollArea>
    </Screen>
  );
}
