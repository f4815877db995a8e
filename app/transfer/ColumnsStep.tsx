import { type ReactNode, useState } from 'react';
import { Button } from '@/components/common/Button';
import { ChevronDown, Columns3 } from '@/components/icons/glyphs';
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
  rolesOf,
  withRole,
} from '@/rules/transfer/csv/columns';
import type { Corrections } from '@/rules/transfer/review';
import type { TableSource } from '@/rules/transfer/source';
import { TOPIC_NAMES } from '@/rules/transfer/wording';
import type { PendingImport } from '@/stores/transfer/importing';
import { describeColumn } from './previewSections';

const KINDS = [
  { value: 'expenses', label: 'Expenses' },
  { value: 'vitals', label: 'Vitals' },
] as const;
const UNUSED = { value: null, label: 'Not used' };
const CHARACTER_SETS = [
  { value: '', label: 'Automatic' },
  { value: 'utf-8', label: 'Unicode (UTF-8)' },
  { value: 'windows-1252', label: 'Western (Windows)' },
  { value: 'macintosh', label: 'Western (Mac)' },
  { value: 'windows-1250', label: 'Central European (Windows)' },
  { value: 'iso-8859-2', label: 'Central European (ISO)' },
  { value: 'windows-1257', label: 'Baltic' },
  { value: 'windows-1251', label: 'Cyrillic' },
  { value: 'windows-1253', label: 'Greek' },
  { value: 'windows-1254', label: 'Turkish' },
  { value: 'windows-1255', label: 'Hebrew' },
  { value: 'windows-1256', label: 'Arabic' },
  { value: 'windows-874', label: 'Thai' },
  { value: 'windows-1258', label: 'Vietnamese' },
];

interface ColumnsStepProps {
  pending: PendingImport;
  source: TableSource;
  onEncoding(encoding: string): void;
  onDone(corrections: Corrections): void;
  onCancel(): void;
}

export function ColumnsStep({
  pending,
  source,
  onEncoding,
  onDone,
  onCancel,
}: ColumnsStepProps): ReactNode {
  const { sheet, encoding = '' } = source;
  const { name, corrections, review } = pending;
  const [layout, setLayout] = useState(() => corrections.layout ?? guessLayout(sheet));
  const [answers, setAnswers] = useState(corrections.answers);
  const problem = layoutProblem(layout);
  const roles = [
    ...[...rolesOf(layout.kind)].map(([value, facts]) => ({ value, label: facts.name })),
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
        {problem !== undefined && <Banner icon={Columns3} text={problem} />}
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
        <SelectField
          label="Character set"
          options={CHARACTER_SETS}
          value={encoding}
          onChange={onEncoding}
        />
        <SectionTitle title="In the file" note="Read as" />
        {layout.roles.map((role, column) => {
          const { title, detail } = describeColumn(sheet, column);
          return (
            <Row
              key={column}
              title={title}
              detail={detail}
              figure={roles.find(({ value }) => value === role)?.label}
              endIcon={<Icon glyph={ChevronDown} size={18} />}
              onPress={() => chooseRole(column, title)}
            />
          );
        })}
      </ScrollArea>
    </Screen>
  );
}
