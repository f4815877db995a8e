import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';
import { Tappable } from '@/components/common/Tappable';
import { Text, type Tone } from '@/components/common/Text';
import { themedStyles } from '@/components/common/theme';
import { RADIUS, SPACE } from '@/constants/sizes';

export function StatTile({
  label,
  value,
  tone,
  minWidth = '30%',
  onPress,
}: {
  label: string;
  value: string;
  tone?: Tone;
  minWidth?: DimensionValue;
  onPress?(): void;
}): ReactNode {
  const style = [useStyles().tile, { minWidth }];
  const spoken = `${label}: ${value}`;
  const lines = (
    <>
      <Text size="figure" tone={tone}>
        {value}
      </Text>
      <Text size="secondary" tone="muted">
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Tappable label={spoken} onPress={onPress} style={style}>
      {lines}
    </Tappable>
  ) : (
    <View accessible role="group" aria-label={spoken} style={style}>
      {lines}
    </View>
  );
}

/** Lays tiles side by side, and wraps them when they do not fit. */
export function StatTiles({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().tiles}>{children}</View>;
}

const useStyles = themedStyles((theme) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: SPACE.hair,
    padding: SPACE.medium,
    borderRadius: RADIUS,
    backgroundColor: theme.surface,
  },
}));
