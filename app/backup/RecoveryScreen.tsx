import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { ChevronRight, TriangleAlert } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { confirm } from '@/components/ui/sheets/confirm';
import { describeGaps } from '@/rules/backup/gaps';
import { useRecovery } from '@/stores/backup/repair';
import { startAfresh } from '@/stores/backup/restore';
import { notify } from '@/stores/notices';
import { areRecordsReady, useRecordsStore } from '@/stores/records';
import { catchUp } from '@/stores/session';
import { RestoreFlow } from './RestoreFlow';

async function tryAgain(): Promise<void> {
  await catchUp();
  if (!areRecordsReady()) notify({ text: 'Your records still did not open.', tone: 'bad' });
}

async function askToStartAfresh(): Promise<void> {
  const sure = await confirm({
    title: 'Start with no records?',
    text: 'What cannot be read will be deleted for good. Restarting the phone sometimes brings it back, so try that first.',
    confirmLabel: 'Start afresh',
    destructive: true,
  });
  if (sure) await startAfresh();
}

export function RecoveryScreen(): ReactNode {
  const problem = useRecordsStore((state) => state.problem);
  const repair = useRecovery((state) => state.repair);
  // Until the storage has been examined, it is not known whether the lock should cover this.
  if (repair === undefined) return null;
  const affected = describeGaps(repair?.patches.flatMap(({ gaps }) => gaps) ?? []);
  const advice = repair
    ? 'Repair keeps all that can be read, and fills in the rest from a snapshot.'
    : 'A snapshot or a backup file can bring them back.';
  return (
    <RestoreFlow
      eyebrow="Daykeep"
      title="Recovery"
      headline={{
        icon: TriangleAlert,
        title: 'Your records did not open',
        text: [problem, affected && `Affected: ${affected}.`, advice].filter(Boolean).join(' '),
        alarming: true,
      }}
      repair={repair}
      leave={<Button label="Try again" grow onPress={tryAgain} />}
    >
      <SectionTitle title="If nothing else works" />
      <Row
        title="Start afresh"
        detail="Keeps your documents"
        endIcon={<Icon glyph={ChevronRight} size={18} />}
        onPress={askToStartAfresh}
      />
    </RestoreFlow>
  );
}
