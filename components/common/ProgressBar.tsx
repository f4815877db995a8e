import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@/constants/sizes';
import { themedStyles } from './theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** A further part that is already spoken for, drawn paler. */
  pending?: number;
  color?: string;
}

function percentOf(fraction: number): number {
  return Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
}

export function ProgressBar({ label, fraction, pending, color }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = percentOf(fraction);
  const fill = [styles.fill, color !== undefined && { backgroundColor: color }];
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
      {!!pending && (
        <View style={[fill, styles.pending, { width: `${percentOf(fraction + pending)}%` }]} />
      )}
      <View style={[fill, { width: `${percent}%` }]} />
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
  fill: { position: 'absolute', height: '100%', backgroundColor: theme.ink },
  pending: { opacity: 0.45 },
}));
