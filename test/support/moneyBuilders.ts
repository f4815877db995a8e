import { newId } from './builders';

export const aRefund = (fields = {}) => ({
  id: newId(),
  amountMinor: 1000,
  categoryId: 'food',
  date: '2027-01-08',
  note: 'Lunch',
  expenseId: null,
  ...fields,
});

export const anIncome = (fields = {}) => ({
  id: newId(),
  amountMinor: 265000,
  date: '2027-01-07',
  note: 'Salary',
  regularIncomeId: null,
  ...fields,
});
