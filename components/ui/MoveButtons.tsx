import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { ArrowDown, ArrowUp } from '@/components/icons/glyphs';

const MOVES = [
  { step: -1, word: 'up', icon: ArrowUp },
  { step: 1, word: 'down', icon: ArrowDown },
] as const;

interface MoveButtonsProps {
  name: string;
  first: boolean;
  last: boolean;
  onMove(step: -1 | 1): void;
}

/** A row's actions in a list that the user orders. */
export function MoveButtons({ name, first, last, onMove }: MoveButtonsProps): ReactNode {
  return MOVES.map(({ step, word, icon }) => (
    <Button
      key={word}
      label={`Move ${name} ${word}`}
      icon={icon}
      iconOnly
      small
      disabled={step < 0 ? first : last}
      onPress={() => onMove(step)}
    />
  ));
}
