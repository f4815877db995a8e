import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@/constants/sizes';
import { themedStyles } from './theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: string;
}

export function ProgressBar({ label, fraction, color }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%` },
          color !== undefined && { backgroundColor: color },
        ]}
      />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  track: {
    height: 8,
    alignSelf: 'stretch',
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: theme.well,
  },
  fill: { height: '100%', backgroundColor: theme.ink },
}));
