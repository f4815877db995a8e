import { type ReactNode, useEffect, useState } from 'react';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { ChevronRight, KeyRound } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { Banner } from '@/components/ui/Banner';
import { ToggleField } from '@/components/ui/form/fields';
import { Hint } from '@/components/ui/Hint';
import { Row } from '@/components/ui/Row';
import { formatDayDistance } from '@/rules/time/wording';
import {
  DAILY_COPIES_KEPT,
  startDailyCopy,
  stopDailyCopy,
  useDailyCopy,
} from '@/stores/backup/folderCopies';
import {
  hasOwnKey,
  isOwnKey,
  KEY_MISSING,
  newKey,
  protectBackups,
  revealKey,
  stopProtectingBackups,
  storedKey,
} from '@/stores/backup/protection';
import { ports } from '@/stores/ports';
import { useRecords } from '@/stores/records';
import { ShowKey, TypeKey } from './KeyScreens';

export type KeyStep = { step: 'show' | 'keep' | 'confirm'; key: string } | { step: 'enter' };

interface StepProps {
  /** Without a step, it returns to the Backup page. */
  onStep(next?: KeyStep): void;
}

export function KeySteps({ at, onStep }: StepProps & { at: KeyStep }): ReactNode {
  const [copied, setCopied] = useState('');
  async function protect(key: string): Promise<void> {
    if (await protectBackups(key)) onStep();
  }
  const leave = (): void => onStep();
  if (at.step === 'enter') {
    return (
      <TypeKey
        eyebrow="Protected backups"
        title="Type your key"
        text="A recovery key never moves to another phone by itself."
        fits={isOwnKey}
        misfit="This is not the key that protects your backups. Check each character."
        confirmLabel="Use this key"
        onKey={protect}
        onLeave={leave}
      />
    );
  }
  const { step, key } = at;
  if (step !== 'confirm') {
    const onKept = step === 'keep' ? () => onStep({ step: 'confirm', key }) : undefined;
    return <ShowKey recoveryKey={key} onLeave={leave} onKept={onKept} />;
  }
  return (
    <TypeKey
      eyebrow="Step 2 of 2"
      title="Type it from your copy"
      text="This shows that your copy is right, before any backup depends on it."
      fits={async (typed) => typed === key}
      misfit="This differs from the key. Check your copy against it."
      confirmLabel="Protect"
      leaveLabel="See it again"
      onKey={protect}
      typed={copied}
      onLeave={(typed) => {
        setCopied(typed);
        onStep({ step: 'keep', key });
      }}
    />
  );
}

function DailyCopyField(): ReactNode {
  const { today } = useFormat();
  const dailyCopy = useRecords(({ device }) => device.dailyCopy);
  const problem = useDailyCopy((state) => state.problem);
  const made = dailyCopy?.madeOn;
  const status = made ? `Last copied ${formatDayDistance(made, today)}.` : 'No copy yet.';
  return (
    <>
      <ToggleField
        label="Daily copy"
        value={dailyCopy !== undefined}
        text={dailyCopy?.folder.name}
        error={dailyCopy && problem}
        onPress={dailyCopy && startDailyCopy}
        onChange={(on) => (on ? startDailyCopy() : stopDailyCopy())}
      />
      <Hint>
        {dailyCopy
          ? status
          : 'Saves a protected backup to a folder on each day that you open Daykeep.'}{' '}
        The last {DAILY_COPIES_KEPT} are kept. They outlast this phone only if another app syncs the
        folder.
      </Hint>
    </>
  );
}

export function ProtectionFields({ onStep }: StepProps): ReactNode {
  const keyChecksum = useRecords(({ device }) => device.backupKeyChecksum);
  const [hasKey, setHasKey] = useState(true);
  useEffect(() => void hasOwnKey().then((has) => setHasKey(has || !keyChecksum)), [keyChecksum]);

  async function open(
    step: 'show' | 'keep',
    getKey: () => Promise<string | undefined>,
  ): Promise<void> {
    const key = await getKey();
    if (key) onStep({ step, key });
  }
  // An earlier key is used again, so that one key opens all of the user's files.
  async function turnOn(): Promise<void> {
    await open('keep', (await storedKey()) ? revealKey : newKey);
  }

  const isOn = keyChecksum !== undefined;
  return (
    <>
      <ToggleField
        label="Protect"
        value={isOn}
        onChange={(on) => (on ? turnOn() : stopProtectingBackups())}
      />
      <Hint>
        {isOn
          ? 'The file is encrypted. On another phone, only your recovery key opens it.'
          : 'The file is not encrypted: anyone who has it can read it. Protect it with a recovery key, or keep it somewhere safe.'}
      </Hint>
      {isOn && hasKey && (
        <Row
          title="Show the recovery key"
          startIcon={<Icon glyph={KeyRound} />}
          endIcon={<Icon glyph={ChevronRight} size={18} />}
          onPress={() => open('show', revealKey)}
        />
      )}
      {isOn && !hasKey && (
        <Banner icon={KeyRound} text={KEY_MISSING}>
          <Button label="New key" small onPress={() => open('keep', newKey)} />
          <Button label="Type it" small onPress={() => onStep({ step: 'enter' })} />
        </Banner>
      )}
      {isOn && hasKey && ports().folders && <DailyCopyField />}
    </>
  );
}
