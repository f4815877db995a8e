import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { FileQuestionMark } from '@/components/icons/glyphs';
import { Headline } from '@/components/ui/Headline';
import { OptionRow } from '@/components/ui/OptionRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import type { Question } from '@/rules/transfer/questions';
import { TOPIC_NAMES } from '@/rules/transfer/wording';
import { joinDetails } from '@/rules/words';

interface QuestionStepProps {
  name: string;
  question: Question;
  onAnswer(answer: string): void;
  onColumns?(): void;
  onCancel(): void;
}

export function QuestionStep({
  name,
  question,
  onAnswer,
  onColumns,
  onCancel,
}: QuestionStepProps): ReactNode {
  const { money } = useFormat();
  useAnnouncement(question.text);
  return (
    <Screen
      eyebrow={name}
      title={TOPIC_NAMES[question.topic]}
      dock={
        <>
          <Button label="Cancel" grow onPress={onCancel} />
          {onColumns && <Button label="Columns" grow onPress={onColumns} />}
        </>
      }
    >
      <ScrollArea anchor="bottom">
        <Headline
          icon={FileQuestionMark}
          title={question.text}
          text="Your answer holds for the whole file."
        />
        {question.options.map(({ value, label, detail, spentMinor }) => (
          <OptionRow
            key={value}
            label={label}
            detail={joinDetails(!!spentMinor && `${money(spentMinor)} spent`, detail) || undefined}
            onPress={() => onAnswer(value)}
          />
        ))}
      </ScrollArea>
    </Screen>
  );
}
