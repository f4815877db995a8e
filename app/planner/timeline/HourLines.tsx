import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/components/common/format';
import { Text, typeStyle } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { BORDER, SPACE } from '@/constants/sizes';
import { type HourScale, yAt } from '@/rules/planner/hourScale';
import { twoDigits } from '@/rules/time/days';
import { onTwelveHourClock } from '@/rules/time/wording';
import { gutterWidth, type Stretch } from './measures';

const HOURS = Array.from({ length: 24 }, (_, hour) => twoDigits(hour));

/** "09:00" or "9 am"; in brief, "09" or "9a". */
function hourLabel(hour: string, clock24: boolean, brief: boolean): string {
  if (clock24) return brief ? hour : `${hour}:00`;
  const [number, half] = onTwelveHourClock(+hour);
  return brief ? `${number}${half}` : `${number}\u00A0${half}m`;
}

interface HourProps {
  label: string;
  gutter: number;
  top: number;
}

const Hour = memo(function Hour({ label, gutter, top }: HourProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.hour, { left: gutter, top }]}>
      <Text size="small" tone="muted" style={[styles.label, { width: gutter, left: -gutter }]}>
        {label}
      </Text>
    </View>
  );
});

export const HourLines = memo(function HourLines({
  scale,
  brief,
  top,
  bottom,
}: Stretch & {
  scale: HourScale;
  brief: boolean;
}): ReactNode {
  const { clock24 } = useFormat();
  const gutter = gutterWidth(useTheme(), brief);
  return (
    <View aria-hidden style={{ height: scale.at(-1) }}>
      {HOURS.map((hour) => {
        const y = yAt(scale, +hour * 60);
        return (
          y >= top - SPACE.small &&
          y <= bottom && (
            <Hour key={hour} label={hourLabel(hour, clock24, brief)} gutter={gutter} top={y} />
          )
        );
      })}
    </View>
  );
});

const useStyles = themedStyles((theme) => ({
  hour: { position: 'absolute', right: 0, borderTopWidth: BORDER, borderColor: theme.well },
  label: {
    position: 'absolute',
    top: -typeStyle(theme, 'small').lineHeight / 2,
    paddingLeft: SPACE.hair,
  },
}));
