import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { NextButton, PreviousButton } from '@/components/ui/StepButtons';
import { SPACE } from '@/constants/sizes';

interface StepperProps {
  /** What one step is, such as "year". */
  unit: string;
  text: string;
  /** What pressing the text does. */
  chooseLabel: string;
  atStart?: boolean;
  atEnd: boolean;
  onStep(step: -1 | 1): void;
  onChoose(): void;
}

/** Moves a chart through time. */
export function Stepper({
  unit,
  text,
  chooseLabel,
  atStart,
  atEnd,
  onStep,
  onChoose,
}: StepperProps): ReactNode {
  return (
    <View style={styles.stepper}>
      <PreviousButton
        label={`Previous ${unit}`}
        small
        disabled={atStart}
        onPress={() => onStep(-1)}
      />
      <View style={styles.middle}>
        <Button
          label={text}
          spokenLabel={`${text}, ${chooseLabel}`}
          small
          grow
          onPress={onChoose}
        />
      </View>
      <NextButton label={`Next ${unit}`} small disabled={atEnd} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', gap: SPACE.tight },
  middle: { flex: 1 },
});
