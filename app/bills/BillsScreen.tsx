import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PermissionBanner } from '@/app/alerts/PermissionBanner';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { Receipt } from '@/components/icons/glyphs';
import { BackButton } from '@/components/ui/Dock';
import { EmptyState, NoMatches } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/lists/List';
import { Row, type RowProps } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SearchAndAdd } from '@/components/ui/SearchBox';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StatTile, StatTiles } from '@/components/ui/StatTile';
import { SPACE } from '@/constants/sizes';
import { isUndecided } from '@/rules/bills/cancelBy';
import { describeCycle } from '@/rules/bills/cycle';
import { isOverdue } from '@/rules/bills/dueDates';
import {
  billsByDueDate,
  describeArrears,
  describeStop,
  runningCost,
  stillToPay,
} from '@/rules/bills/overview';
import type { Bill } from '@/rules/bills/schema';
import { filterByQuery } from '@/rules/search/filter';
import type { Day } from '@/rules/time/days';
import { joinDetails } from '@/rules/words';
import { useAttachmentCount } from '@/stores/attachments';
import { setBillActive } from '@/stores/bills';
import { useAllRecords, useRecords } from '@/stores/records';
import { describeDeadline } from './CancelQuestion';
import { askToMarkPaid } from './PaymentSheet';

function textOf(bill: Bill): string {
  const { name, kind, autoPay, active } = bill;
  return joinDetails(
    name,
    kind,
    describeCycle(bill),
    autoPay && 'automatic',
    !active && describeStop(bill),
    bill.cancelBy?.freeTrial && 'free trial',
  );
}

function badgeOf(bill: Bill, today: Day): RowProps['badge'] {
  if (!bill.active) return { text: describeStop(bill) };
  if (isOverdue(bill, today)) return { text: 'Overdue', tone: 'bad' };
  return bill.autoPay ? { text: 'Automatic' } : undefined;
}

/** A bill that pays by itself needs nothing, so the buttons pick out those that do. */
function actionFor(bill: Bill, today: Day): ReactNode {
  const { id, name, active, autoPay } = bill;
  if (!active)
    return (
      <Button
        label="Resume"
        spokenLabel={`Resume ${name}`}
        small
        onPress={() => setBillActive(id, true)}
      />
    );
  if (autoPay && !isOverdue(bill, today)) return undefined;
  return (
    <Button
      label="Mark paid"
      spokenLabel={`Mark paid: ${name}`}
      small
      onPress={() => askToMarkPaid(bill)}
    />
  );
}

const BillRow = memo(function BillRow({ bill }: { bill: Bill }): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const { id, name, amountMinor, nextDue, active } = bill;
  const attached = useAttachmentCount({ kind: 'bills', id: bill.id });
  const arrears = useRecords((records) => describeArrears(records, bill, format.today));
  const trialEndsThen = bill.cancelBy?.freeTrial && bill.cancelBy.day === nextDue;
  return (
    <Row
      title={name}
      attached={attached}
      badge={badgeOf(bill, format.today)}
      detail={joinDetails(
        `${bill.amountVaries ? 'About ' : ''}${format.money(amountMinor)} ${describeCycle(bill)}`,
        active && !trialEndsThen && format.nearDay(nextDue, 'short'),
        arrears,
        isUndecided(bill) && describeDeadline(bill, format),
      )}
      onPress={() => navigation.navigate('BillDetail', { id })}
      actions={actionFor(bill, format.today)}
    />
  );
});

export function BillsScreen(): ReactNode {
  const navigation = useNavigation();
  const { money, today } = useFormat();
  const records = useAllRecords();
  const [query, setQuery] = useState('');
  const all = billsByDueDate(records.bills);
  const found = filterByQuery(all, query, textOf);
  const cost = runningCost(all);
  const add = (): void => navigation.navigate('BillForm');

  return (
    <Screen
      eyebrow={all.length > 0 ? `${money(cost.monthMinor)} a month` : 'Know what falls due'}
      title="Bills & Memberships"
      dock={
        <>
          <BackButton />
          <SearchAndAdd
            label="Search bills"
            value={query}
            onChange={setQuery}
            count={records.bills.size}
            add={{ label: 'New bill', onPress: add }}
          />
        </>
      }
    >
      {all.length === 0 ? (
        <EmptyState
          icon={Receipt}
          title="No bills yet"
          text="Add the rent, a subscription or a membership, and get an alert before it is due."
          action={{ label: 'Add a bill', onPress: add }}
        />
      ) : found.length === 0 ? (
        <NoMatches query={query} />
      ) : (
        <List
          usuallyShort
          data={found}
          subject={query}
          ListHeaderComponent={
            <View style={styles.summary}>
              <PermissionBanner always />
              <StatTiles>
                <StatTile
                  label="Still to pay this month"
                  value={money(stillToPay(records, today))}
                />
                <StatTile label="A year" value={money(cost.yearMinor)} />
              </StatTiles>
              <SectionTitle title="By due date" note={`${found.length}`} />
            </View>
          }
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <BillRow bill={item} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACE.tight, paddingBottom: SPACE.tight } });
