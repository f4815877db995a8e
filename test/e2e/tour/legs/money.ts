import { LARGE_TEXT_SCALE } from '@/constants/sizes';
import { holdToast, launch, segment, tab, tap } from '../steps';

/** Large text folds Money's links into a menu. */
const moneyLink = (name) => (phone) =>
  tap(...(phone.textScale >= LARGE_TEXT_SCALE ? ['Menu'] : []), name)(phone);

export const legs = {
  Money: {
    Money: [launch(), tab('Money')],
    'Money, month sheet': [tap(/^Month: /)],
    SpendingTrend: [tap('Cancel'), moneyLink('Trend')],
    ExpenseForm: [tap('Back', /^Roof/)],
    'ExpenseForm, currency sheet': [tap(/^Currency: /)],
    'Money, toast with Undo': [segment('CHF'), tap('Delete'), holdToast(/^Roof.* deleted$/)],
  },
  'Budget and bills': {
    Budget: [launch(), tab('Money'), moneyLink('Budget')],
    'Budget, limit sheet': [tap(/^Monthly budget/)],
    RegularIncomeForm: [tap('Cancel', /^Salary/)],
    Categories: [tap('Cancel', 'Categories')],
    CategoryForm: [tap(/^Works/)],
    Bills: [tap('Cancel', 'Back', 'Back'), moneyLink('Bills')],
    BillDetail: [tap(/^Loan/)],
    'BillDetail, payment sheet': [tap('Mark paid')],
    BillForm: [tap('Cancel', 'Edit')],
  },
};
