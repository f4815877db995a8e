import type { ReactNode } from 'react';
import type { RouteProps } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import {
  Archive,
  ArchiveRestore,
  ArrowDownUp,
  Bell,
  Info,
  Palette,
  Tags,
  Trash,
  Undo2,
} from '@/components/icons/glyphs';
import { BackButton } from '@/components/ui/Dock';
import { ToggleField } from '@/components/ui/form/fields';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { DAYS_KEPT } from '@/rules/deleted/deletions';
import { lastBackupDay } from '@/rules/settings/lastBackup';
import { countOf } from '@/rules/words';
import { useAlertStatus } from '@/stores/alerts/status';
import { useDayMoment } from '@/stores/clock';
import { setAppLock, useLock, useLockIsOn } from '@/stores/lock';
import { changeSettings, useRecords } from '@/stores/records';
import { PreferenceFields } from './PreferenceFields';
import { SettingsLink } from './SettingsLink';
import { describeAppearance, describePermission } from './wording';

const NO_PASSCODE = 'Daykeep cannot lock until this phone has a passcode. Set one in its settings.';

function PrivacyFields(): ReactNode {
  const titlesHidden = useRecords(({ settings }) => settings.hideAlertTitles === true);
  const noPasscode = useLock((state) => state.noPasscode);
  return (
    <>
      <ToggleField
        label="App lock"
        value={useLockIsOn()}
        error={noPasscode ? NO_PASSCODE : undefined}
        onChange={setAppLock}
      />
      <Hint>
        Asks for your face, fingerprint or passcode whenever you open Daykeep, and hides it in the
        app switcher.
      </Hint>
      <ToggleField
        label="Hide titles in alerts"
        value={titlesHidden}
        onChange={(hideAlertTitles) => changeSettings({ hideAlertTitles })}
      />
      <Hint>Alerts then say only “Reminder” or “A bill is due”. Done and Snooze still work.</Hint>
    </>
  );
}

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactNode {
  const format = useFormat();
  const settings = useRecords((records) => records.settings);
  const categoryCount = useRecords((records) => records.categories.size);
  const deletedCount = useRecords((records) => records.deletions.size);
  const permission = useAlertStatus((status) => status.permission);
  const device = useRecords((records) => records.device);
  const backedUpOn = lastBackupDay(device, useDayMoment());
  const further = (
    <>
      <SectionTitle title="Privacy" />
      <PrivacyFields />

      <SectionTitle title="Daykeep" />
      <SettingsLink
        icon={Info}
        title="About"
        detail="Privacy promise and licences"
        onPress={() => navigation.navigate('About')}
      />
      <SettingsLink
        icon={Trash}
        destructive
        title="Erase everything"
        detail="Remove all records from this phone"
        onPress={() => navigation.navigate('Erase')}
      />
    </>
  );
  return (
    <Screen
      eyebrow="Daykeep"
      title="Settings"
      dock={
        <>
          <BackButton />
          <Button
            label="Back up"
            variant="solid"
            grow
            onPress={() => navigation.navigate('Backup')}
          />
        </>
      }
    >
      <ScrollArea further={further}>
        <SectionTitle title="Your records" />
        <SettingsLink
          icon={Archive}
          title="Backup"
          detail={backedUpOn ? `Last backup ${format.day(backedUpOn)}` : 'No backup yet'}
          detailTone={!backedUpOn && device.unbackedSince ? 'warning' : 'muted'}
          onPress={() => navigation.navigate('Backup')}
        />
        <Hint>
          The backup file is {device.backupKeyChecksum ? 'protected' : 'not encrypted'}. Keep it
          somewhere safe, off this phone.
        </Hint>
        <SettingsLink
          icon={ArchiveRestore}
          title="Restore"
          detail="Replace everything with a backup"
          onPress={() => navigation.navigate('Restore')}
        />
        <SettingsLink
          icon={Undo2}
          title="Recently deleted"
          detail={
            deletedCount > 0
              ? `${countOf(deletedCount, 'record')} can be put back`
              : `Keeps what you delete for ${DAYS_KEPT} days`
          }
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
        <SettingsLink
          icon={ArrowDownUp}
          title="Import and export"
          detail="To and from other apps"
          onPress={() => navigation.navigate('Transfer')}
        />

        <SectionTitle title="Preferences" />
        <SettingsLink
          icon={Palette}
          title="Appearance"
          detail={describeAppearance(settings)}
          onPress={() => navigation.navigate('Appearance')}
        />
        <SettingsLink
          icon={Bell}
          title="Alerts"
          detail={describePermission(permission)}
          detailTone={permission === 'denied' ? 'warning' : 'muted'}
          onPress={() => navigation.navigate('Alerts')}
        />
        <SettingsLink
          icon={Tags}
          title="Expense categories"
          detail={countOf(categoryCount, 'category', 'categories')}
          onPress={() => navigation.navigate('Categories')}
        />
        <PreferenceFields />
      </ScrollArea>
    </Screen>
  );
}
