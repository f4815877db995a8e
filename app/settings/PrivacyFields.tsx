import type { ReactNode } from 'react';
import { ToggleField } from '@/components/ui/form/fields';
import { Hint } from '@/components/ui/Hint';
import { setAppLock, useLock, useLockIsOn } from '@/stores/lock';
import { changeSettings, useRecords } from '@/stores/records';

const NO_PASSCODE = 'Daykeep cannot lock until this phone has a passcode. Set one in its settings.';

export function PrivacyFields(): ReactNode {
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
