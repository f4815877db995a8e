import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useFormat } from '@/components/common/format';
import { Tappable } from '@/components/common/Tappable';
import { useTheme } from '@/components/common/theme';
import { Hexagon } from '@/components/icons/Hexagon';
import { Icon } from '@/components/icons/Icon';
import { TOUCH_TARGET } from '@/constants/sizes';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { setOccurrenceState } from '@/stores/agenda';

interface EntryTickProps {
  entry: AgendaEntry;
  style?: StyleProp<ViewStyle>;
}

/** A check-off small enough for a chip or a half-hour block. */
export function EntryTick({
  entry: { occurrence, kind, title, day, state },
  style,
}: EntryTickProps): ReactNode {
  const { good, muted } = useTheme();
  const { today } = useFormat();
  const done = state === 'done';
  return (
    <Tappable
      role="checkbox"
      label={title}
      aria-checked={done}
      disabled={kind === 'habit' && day > today}
      onPress={() => setOccurrenceState(occurrence, done ? 'open' : 'done')}
      style={[styles.target, style]}
    >
      <Hexagon filled={done} color={done ? good : muted}>
        {state === 'skipped' ? <Icon glyph={Minus} size={12} /> : undefined}
      </Hexagon>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
