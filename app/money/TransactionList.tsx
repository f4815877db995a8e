import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { useFormat } from '@/components/common/format';
import { Banknote, Undo2 } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { SectionedList } from '@/components/ui/lists/SectionedList';
import { Row } from '@/components/ui/Row';
import { categoryOf } from '@/rules/money/categories';
import { formatForeign } from '@/rules/money/foreign';
import {
  COLLECTION_OF_KIND,
  type Ledger,
  type Transaction,
  transactionsByDay,
} from '@/rules/money/ledger';
import { joinDetails } from '@/rules/words';
import { useAttachmentCount } from '@/stores/attachments';
import { useRecords } from '@/stores/records';
import { CategoryIcon } from './CategoryIcon';
import { describeSpent } from './Legend';

const TransactionRow = memo(function TransactionRow({
  transaction,
}: {
  transaction: Transaction;
}): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const { id, kind, amountMinor, categoryId, note, foreign } = transaction;
  const category = useRecords((records) => categoryOf(records.categories, categoryId));
  const attached = useAttachmentCount({ kind: COLLECTION_OF_KIND[kind], id });
  const group = kind === 'income' ? 'Income' : category.name;
  return (
    <Row
      title={note || group}
      detail={joinDetails(
        kind === 'refund' && 'Refund',
        note && group,
        kind === 'expense' && transaction.billId && 'bill payment',
        foreign && formatForeign(foreign, format),
      )}
      attached={attached}
      figure={describeSpent(kind === 'expense' ? amountMinor : -amountMinor, format)}
      figureTone={kind === 'expense' ? 'text' : 'good'}
      startIcon={
        kind === 'income' ? (
          <Icon glyph={Banknote} tone="good" />
        ) : (
          <CategoryIcon category={category} glyph={kind === 'refund' ? Undo2 : undefined} />
        )
      }
      onPress={() => navigation.navigate('ExpenseForm', { id })}
    />
  );
});

interface TransactionListProps {
  ledger: Ledger;
  subject?: string;
  firstRows?: number;
  ListHeaderComponent?: ReactElement;
  ListEmptyComponent: ReactElement;
}

/** Expenses, refunds and income, day by day. */
export function TransactionList({ ledger, ...list }: TransactionListProps): ReactNode {
  const format = useFormat();
  const sections = useMemo(
    () =>
      transactionsByDay(ledger).map(({ day, spentMinor, transactions }) => ({
        heading: {
          title: format.nearDay(day),
          note: spentMinor === 0 ? undefined : describeSpent(spentMinor, format),
        },
        items: transactions,
      })),
    [ledger, format],
  );
  return (
    <SectionedList
      {...list}
      usuallyShort
      sections={sections}
      renderItem={(transaction) => <TransactionRow transaction={transaction} />}
    />
  );
}
