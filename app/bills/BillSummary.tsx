import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AttachmentsOf } from '@/app/attachments/AttachedRows';
import { CategoryIcon } from '@/app/money/CategoryIcon';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { useSize } from '@/components/common/useSize';
import { Bell, Repeat } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StatTile, StatTiles } from '@/components/ui/StatTile';
import { SPACE } from '@/constants/sizes';
import { MORNING_ALERT } from '@/rules/agenda/entry';
import { isUndecided } from '@/rules/bills/cancelBy';
import { describeCycle } from '@/rules/bills/cycle';
import { isOverdue } from '@/rules/bills/dueDates';
import { describeArrears, describeNotice, describeStop, runningCost } from '@/rules/bills/overview';
import type { Bill, BillPayment } from '@/rules/bills/schema';
import { categoryOf } from '@/rules/money/categories';
import { totalOf } from '@/rules/money/ledger';
import { formatDayDistance } from '@/rules/time/wording';
import { capitalize, joinDetails } from '@/rules/words';
import { setBillActive } from '@/stores/bills';
import { useRecords } from '@/stores/records';
import { CancelOrKeep, describeDeadline } from './CancelQuestion';

/** What stands above a bill's payments. */
export function BillSummary({ bill, history }: { bill: Bill; history: BillPayment[] }): ReactNode {
  const format = useFormat();
  const category = useRecords((records) => categoryOf(records.categories, bill.categoryId));
  const { active, nextDue } = bill;
  const overdue = isOverdue(bill, format.today);
  const distance = formatDayDistance(nextDue, format.today);
  const arrears = useRecords((records) => describeArrears(records, bill, format.today));
  const [{ width }, onLayout] = useSize();
  // Two even columns, in which a figure that is too long for one takes the whole line.
  const half = Math.max(0, (Math.floor(width) - SPACE.tight) / 2);
  return (
    <View style={styles.summary} onLayout={onLayout}>
      <StatTiles>
        <StatTile
          label={joinDetails(capitalize(describeCycle(bill)), bill.amountVaries && 'varies')}
          value={format.money(bill.amountMinor)}
          minWidth={half}
        />
        {active ? (
          <StatTile
            label={overdue ? (arrears ?? joinDetails('Overdue', distance)) : `Due ${distance}`}
            value={format.day(nextDue, 'short')}
            tone={overdue ? 'bad' : undefined}
            minWidth={half}
          />
        ) : (
          <StatTile label="Nothing falls due" value={describeStop(bill)} minWidth={half} />
        )}
        {active && (
          <StatTile
            label="A year"
            value={format.money(runningCost([bill]).yearMinor)}
            minWidth={half}
          />
        )}
        <StatTile label="Paid so far" value={format.money(totalOf(history))} minWidth={half} />
      </StatTiles>
      {isUndecided(bill) && (
        <Row title={describeDeadline(bill, format)} actions={<CancelOrKeep bill={bill} />} />
      )}
      <Row
        title={category.name}
        detail="Category"
        startIcon={<CategoryIcon category={category} />}
      />
      {active && (
        <Row
          title={`${capitalize(describeNotice(bill))}, at ${format.clock(MORNING_ALERT)}`}
          detail="Alert"
          startIcon={<Icon glyph={Bell} />}
        />
      )}
      {active && (
        <Row
          title={bill.autoPay ? 'Pays automatically' : 'You mark it paid'}
          detail="Active"
          startIcon={<Icon glyph={Repeat} />}
          actions={<Button label="Pause" small onPress={() => setBillActive(bill.id, false)} />}
        />
      )}
      <AttachmentsOf kind="bills" id={bill.id} />
      <SectionTitle title="Payments" note={`${history.length}`} />
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACE.tight, paddingBottom: SPACE.tight } });
