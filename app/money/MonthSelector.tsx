import type { ReactNode } from 'react';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { openSheet } from '@/components/ui/sheets/openSheet';
import { NextButton, PreviousButton } from '@/components/ui/StepButtons';
import { BORDER, CONTROL_HEIGHT, RADIUS } from '@/constants/sizes';
import { addMonths, type Month } from '@/rules/time/days';
import { formatMonth } from '@/rules/time/wording';
import { MonthSheet } from './MonthSheet';

/** Holds four digits at the usual text size. */
const YEAR_WIDTH = 36;

interface MonthSelectorProps {
  month: Month;
  onChange(month: Month): void;
}

/** Three controls of a dock: back a month, choose any, and on a month. */
export function MonthSelector({ month, onChange }: MonthSelectorProps): ReactNode {
  const styles = useStyles();
  const { largeText, textScale } = useTheme();
  async function choose(): Promise<void> {
    const chosen = await openSheet<Month>((close) => <MonthSheet current={month} close={close} />);
    if (chosen) onChange(chosen);
  }
  return (
    <>
      <PreviousButton label="Previous month" onPress={() => onChange(addMonths(month, -1))} />
      <Tappable label={`Month: ${formatMonth(month)}`} onPress={choose} style={styles.month}>
        <Text size={largeText ? 'secondary' : 'body'} centered>
          {textScale > 1 ? formatMonth(month, 'MMM yyyy') : formatMonth(month)}
        </Text>
      </Tappable>
      <NextButton label="Next month" onPress={() => onChange(addMonths(month, 1))} />
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  month: {
    flex: 1,
    minWidth: YEAR_WIDTH * theme.textScale,
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    borderRadius: RADIUS,
    borderWidth: BORDER,
    borderColor: theme.ink,
    backgroundColor: theme.well,
    overflow: 'hidden',
  },
}));
