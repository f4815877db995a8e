import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Columns from 'lucide-react-native/icons/columns-3';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/icons/Icon';
import { Banner } from '@/components/ui/Banner';
import { SelectField } from '@/components/ui/form/fields';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Segmented } from '@/components/ui/Segmented';
import { chooseOption } from '@/components/ui/sheets/chooseOption';
import {
  guessColumns,
  guessLayout,
  layoutProblem,
  ROLES,
  withRole,
} from '@/rules/transfer/csv/columns';
import type { Sheet } from '@/rules/transfer/csv/sheet';
import type { Corrections } from '@/rules/transfer/review';
import { shorten, TOPIC_NAMES } from '@/rules/transfer/wording';
import { joinDetails } from '@/rules/words';
import type { PendingImport } from '@/stores/transfer/importing';

const KINDS = [
  { value: 'expenses', label: 'Expenses' },
  { value: 'vitals', label: 'Vitals' },
] as const;
const UNUSED = { value: null, label: 'Not used' };
const MAX_SHOWN = 48;

interface ColumnsStepProps {
  pending: PendingImport;
  sheet: Sheet;
  onDone(corrections: Corrections): void;
  onCancel(): void;
}

export function ColumnsStep({ pending, sheet, onDone, onCancel }: ColumnsStepProps): ReactNode {
  const { name, corrections, review } = pending;
  const [layout, setLayout] = useState(() => corrections.layout ?? guessLayout(sheet));
  const [answers, setAnswers] = useState(corrections.answers);
  const problem = layoutProblem(layout);
  const roles = [
    ...ROLES[layout.kind].map((facts) => ({ value: facts.role, label: facts.name })),
    UNUSED,
  ];

  async function chooseRole(column: number, title: string): Promise<void> {
    const role = await chooseOption(title, roles, layout.roles[column]);
    if (role !== undefined) setLayout(withRole(layout, column, role));
  }

  return (
    <Screen
      eyebrow={name}
      title="Columns"
      dock={
        <>
          <Button label="Cancel" grow onPress={onCancel} />
          <Button
            label="Continue"
            variant="solid"
            grow
            disabled={!!problem}
            onPress={() => onDone({ layout, answers })}
          />
        </>
      }
    >
      <ScrollArea>
        {problem !== undefined && <Banner icon={Columns} text={problem} />}
        <Segmented
          label="What the file holds"
          options={KINDS}
          value={layout.kind}
          onChange={(kind) => setLayout(guessColumns(sheet, kind))}
        />
        {review.settled.map(({ topic, options, answer }) => (
          <SelectField
            key={topic}
            label={TOPIC_NAMES[topic]}
            options={options}
            value={answers[topic] ?? answer}
            onChange={(value) => setAnswers({ ...answers, [topic]: value })}
          />
        ))}
        <SectionTitle title="In the file" note="Read as" />
        {sheet.columns.map(({ header, samples }, column) => {
          const title = shorten(header, MAX_SHOWN) || `Column ${column + 1}`;
          return (
            <Row
              key={column}
              title={title}
              detail={shorten(joinDetails(...samples.slice(0, 2)), MAX_SHOWN) || 'Empty'}
              figure={roles.find(({ value }) => value === layout.roles[column])?.label}
              endIcon={<Icon glyph={ChevronDown} size={18} />}
              onPress={() => chooseRole(column, title)}
            />
          );
        })}
      </ScrollArea>
    </Screen>
  );
}
