import { LARGE_TEXT_SCALE } from '@/constants/sizes';
import { holdToast, launch, tab, tap } from '../steps';

/** Large text folds Money's links into a menu. */
const moneyLink = (name) => (phone) =>
  tap(...(phone.textScale >= LARGE_TEXT_SCALE ? ['Menu'] : []), name)(phone);

export const legs = {
  Money: {
    Money: [launch(), tab('Money')],
    'Money, month sheet': [tap(/^Month: /)],
    SpendingTrend: [tap('Cancel'), moneyLink('Trend')],
    Budget: [tap('Back'), moneyLink('Budget')],
    'Budget, limit sheet': [tap(/^Monthly budget/)],
    RegularIncomeForm: [tap('Cancel', /^Salary/)],
    Categories: [tap('Cancel', 'Categories')],
    CategoryForm: [tap(/^Works/)],
    Bills: [tap('Cancel', 'Back', 'Back'), moneyLink('Bills')],
    BillDetail: [tap(/^Loan/)],
    'BillDetail, payment sheet': [tap('Mark paid')],
    BillForm: [tap('Cancel', 'Edit')],
    ExpenseForm: [tap('Cancel', 'Back', 'Back', /^Roof/)],
    'Money, toast with Undo': [tap('Delete'), holdToast(/^Roof.* deleted$/)],
  },
};
