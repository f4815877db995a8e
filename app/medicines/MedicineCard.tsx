import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { ChevronRight } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { Paperclip, spokenAttachments } from '@/components/icons/Paperclip';
import { RADIUS, ROW_HEIGHT, SPACE } from '@/constants/sizes';
import type { Medicine } from '@/rules/medicines/dose';
import { doseDateOf, medicineStatus, recentShare } from '@/rules/medicines/overview';
import { supplyOf } from '@/rules/medicines/stock';
import { describeAmount, describeDose, describeSchedule } from '@/rules/medicines/wording';
import { joinDetails } from '@/rules/words';
import { useAttachmentCount } from '@/stores/attachments';
import { currentMoment, useNow } from '@/stores/clock';
import { takeAsNeeded } from '@/stores/medicines';
import { useAllRecords } from '@/stores/records';
import { describeRecentUse, describeSupply } from './describeMedicine';
import { RefillButton } from './StockSheet';

/** An unsteady hand presses twice, which must not record two doses. */
const SAME_PRESS_MS = 2000;

/** Records an as-needed dose. */
export function TakeButton({
  medicine,
  ...look
}: { medicine: Medicine } & Pick<ButtonProps, 'small' | 'grow' | 'variant'>): ReactNode {
  const { decimalMark } = useFormat();
  const pressedAt = useRef(0);
  const { dose, title } = medicine;
  const label = `Took ${dose.quantity === 1 ? 'one' : describeAmount(dose, decimalMark)}`;
  function take(): void {
    const { instant } = currentMoment();
    if (Math.abs(instant - pressedAt.current) < SAME_PRESS_MS) return;
    pressedAt.current = instant;
    void takeAsNeeded(medicine);
  }
  return <Button label={label} spokenLabel={`${label}: ${title}`} onPress={take} {...look} />;
}

/** Without `onPress` it heads the medicine's own screen, which has its name and schedule already. */
export function MedicineCard({
  medicine,
  onPress,
}: {
  medicine: Medicine;
  onPress?(): void;
}): ReactNode {
  const styles = useStyles();
  const { largeText, warning } = useTheme();
  const format = useFormat();
  const records = useAllRecords();
  const attached = useAttachmentCount({ kind: 'reminders', id: medicine.id });
  const now = useNow();
  const { today } = now;
  const status = medicineStatus(records, medicine, today);
  const supply = status === 'stopped' ? undefined : supplyOf(records, medicine, today);
  const { taken, due } = recentShare(records, medicine, now);
  const share = !medicine.asNeeded && due > 0 && `${taken} of ${due} taken`;

  const dose = describeDose(medicine.dose, doseDateOf(medicine, now), format.decimalMark);
  const use = status === 'asNeeded' && describeRecentUse(records, medicine, now, format);
  const title = onPress ? medicine.title : dose;
  const detail =
    use ||
    (onPress && joinDetails(dose, describeSchedule(records, medicine, format, { brief: true })));
  const offersRefill = supply && (supply.isLow || !onPress);
  const offersDose = status === 'asNeeded' && !!onPress;
  const actions = (offersRefill || offersDose) && (
    <View style={styles.actions}>
      {offersDose ? <TakeButton medicine={medicine} small /> : <RefillButton medicine={medicine} />}
    </View>
  );
  const words = (
    <View style={styles.words}>
      <Text size="large">{title}</Text>
      <Paperclip count={onPress && attached}>
        {!!detail && (
          <Text style={styles.detail} size="secondary" tone="muted">
            {detail}
          </Text>
        )}
      </Paperclip>
    </View>
  );

  return (
    <View style={styles.card}>
      <View style={styles.top}>
        {onPress ? (
          <Tappable
            label={[title, detail, spokenAttachments(attached)].filter(Boolean).join(', ')}
            onPress={onPress}
            style={styles.heading}
          >
            {words}
            {(!actions || largeText) && <Icon glyph={ChevronRight} size={18} tone="muted" />}
          </Tappable>
        ) : (
          <View style={styles.heading}>{words}</View>
        )}
        {!largeText && actions}
      </View>
      {(supply || share) && (
        <View style={styles.supply}>
          {supply && (
            <ProgressBar
              label={`Stock of ${medicine.title}`}
              fraction={supply.left && supply.left / supply.full}
              color={supply.isLow ? warning : undefined}
            />
          )}
          <View style={styles.figures}>
            {supply && (
              <Text
                size="secondary"
                tone={supply.isLow ? 'warning' : 'muted'}
                style={styles.figure}
              >
                {describeSupply(medicine, supply, format)}
              </Text>
            )}
            {share && (
              <Text size="secondary" tone="muted">
                {share}
              </Text>
            )}
          </View>
        </View>
      )}
      {largeText && actions}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  card: { borderRadius: RADIUS, backgroundColor: theme.surface, overflow: 'hidden' },
  top: { flexDirection: 'row' },
  heading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    minHeight: ROW_HEIGHT,
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.page,
  },
  detail: { flexShrink: 1 },
  words: { flex: 1, gap: SPACE.hair },
  actions: theme.largeText
    ? { paddingHorizontal: SPACE.medium, paddingBottom: SPACE.page }
    : { justifyContent: 'center', paddingRight: SPACE.medium },
  supply: { gap: SPACE.small, paddingHorizontal: SPACE.medium, paddingBottom: SPACE.page },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.medium,
  },
  figure: { maxWidth: '100%' },
}));
