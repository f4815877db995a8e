import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KINDS } from '@/app/agenda/kinds';
import { ReminderEntryRow } from '@/app/reminders/ReminderEntryRow';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { Text } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { Pill } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { KeepsHeight } from '@/components/ui/KeepsHeight';
import { Row } from '@/components/ui/Row';
import { BORDER, RADIUS, SPACE } from '@/constants/sizes';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { isFromEarlier } from '@/rules/agenda/today';
import { isMedicine, type Medicine } from '@/rules/medicines/dose';
import { refillsDue } from '@/rules/medicines/overview';
import { supplyOf } from '@/rules/medicines/stock';
import type { Records } from '@/rules/records/records';
import { hasLapsed } from '@/rules/reminders/missed';
import { compareText } from '@/rules/time/days';
import { clockOf } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { countOf, joinDetails } from '@/rules/words';
import { useNow } from '@/stores/clock';
import { takeDoses } from '@/stores/medicines';
import { useAllRecords, useRecords } from '@/stores/records';
import { describeSupply } from './describeMedicine';
import { RefillButton } from './StockSheet';

function DoseGroup({ entries }: { entries: AgendaEntry[] }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const now = useNow();
  const { textScale } = useTheme();
  const first = entries[0]!;
  const open = entries.filter(({ state }) => state === 'open');
  const isMissed = isFromEarlier(first, now);
  const isLapsed = useRecords((records) =>
    open.some((dose) => hasLapsed(records, dose, now.local)),
  );
  const isDue = open.length > 0 && first.start <= now.local && !isLapsed;
  const when = isMissed ? format.time(first.start) : format.clock(clockOf(first.start));
  const which =
    open.length < entries.length ? 'the rest' : open.length === 2 ? 'both' : `all ${open.length}`;
  // Whether to take missed doses now is not for Daykeep to say.
  const label =
    open.length === 0 ? 'Recorded' : `${isMissed || isLapsed ? 'Took' : 'Take'} ${which}`;
  return (
    <View style={styles.group}>
      <KeepsHeight through={open.length} subject={textScale} style={styles.heading}>
        <Text
          size="secondary"
          tone={!isDue ? 'muted' : isMissed ? 'bad' : 'warning'}
          style={styles.time}
        >
          {joinDetails(when, countOf(entries.length, 'medicine'), isDue && !isMissed && 'due')}
        </Text>
        <Button
          label={label}
          spokenLabel={`${label}, ${when}`}
          small
          disabled={open.length === 0}
          onPress={() => takeDoses(open.map(({ occurrence }) => occurrence))}
        />
      </KeepsHeight>
      {[...entries]
        .sort((a, b) => compareText(a.title, b.title))
        .map((entry) => (
          <ReminderEntryRow key={entry.occurrence.id} entry={entry} grouped />
        ))}
    </View>
  );
}

/** Doses in the same minute. */
export const DOSE_GROUPS = {
  Group: DoseGroup,
  keyOf({ occurrence, start }: AgendaEntry, { reminders }: Records): string | undefined {
    const reminder = reminders.get(occurrence.id);
    return isMedicine(reminder) && !reminder.asNeeded ? start : undefined;
  },
};

function RefillRow({ medicine }: { medicine: Medicine }): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const supply = supplyOf(useAllRecords(), medicine, format.today);
  return (
    <Row
      title={`Low on ${medicine.title}`}
      detail={supply && describeSupply(medicine, supply, format)}
      detailTone="warning"
      color={KINDS.reminder.color}
      startIcon={<Icon glyph={Pill} tone="warning" size={22} />}
      actions={<RefillButton medicine={medicine} />}
      onPress={() => navigation.navigate('ReminderHistory', { id: medicine.id })}
    />
  );
}

export function refillRows(records: Records, { today }: Moment): ReactElement[] {
  return refillsDue(records, today).map(({ medicine }) => (
    <RefillRow key={`refill ${medicine.id}`} medicine={medicine} />
  ));
}

const useStyles = themedStyles((theme) => ({
  group: {
    gap: SPACE.tight,
    padding: SPACE.tight,
    paddingTop: 0,
    borderRadius: RADIUS,
    borderWidth: BORDER,
    borderColor: theme.rule,
  },
  heading: theme.largeText
    ? { gap: SPACE.tight, paddingTop: SPACE.small }
    : { flexDirection: 'row', alignItems: 'center', gap: SPACE.small, marginBottom: -SPACE.tight },
  time: { flex: theme.largeText ? undefined : 1, paddingLeft: SPACE.tight },
}));
