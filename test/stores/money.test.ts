import { nextPayday } from '@/rules/money/income';
import { limitIn } from '@/rules/money/limits';
import {
  deleteCategory,
  deleteExpense,
  saveCategory,
  saveExpense,
  saveIncome,
  saveRefund,
  setBudget,
} from '@/stores/money';
import { currentRecords } from '@/stores/records';
import { useMoneyView } from '@/stores/viewState/money';
import { backupText } from '../support/backups';
import { at } from '../support/builders';
import { launchPhone } from '../support/phone';

const LUNCH = { amountMinor: 1250, categoryId: 'food', date: '2027-01-08', note: 'Lunch' };
const SALARY = { amountMinor: 265000, date: '2027-01-01', note: 'Salary' };
const first = (name) => currentRecords()[name].all()[0];

async function openOn(phone, day) {
  jest.spyOn(Date, 'now').mockReturnValue(at(`${day}T15:00`).instant);
  await phone.launch();
}

test('saving an expense says what is left of its limit, refunds included', async () => {
  const phone = await launchPhone();
  await saveCategory({ monthlyLimitMinor: 2000 }, 'food');
  await saveRefund({ ...LUNCH, amountMinor: 100 });
  await saveExpense(LUNCH);
  expect(phone.lastNotice().text).toBe('Food: $8.50 left of $20.00');
  await saveExpense({ ...LUNCH, amountMinor: 2500 }, first('expenses').id);
  expect(phone.lastNotice().text).toBe('Lunch changed. Food: $4.00 over the $20.00 limit');
});

test('in a backup, expenses hold only expenses', async () => {
  const phone = await launchPhone();
  await Promise.all([saveExpense(LUNCH), saveRefund(LUNCH), saveIncome(SALARY)]);
  expect(JSON.parse(await backupText(phone)).data).toMatchObject({
    expenses: [LUNCH],
    refunds: [LUNCH],
    incomes: [SALARY],
  });
});

test('what was logged as the wrong kind can be changed, and changed back by Undo', async () => {
  const phone = await launchPhone();
  const sizes = () => ['expenses', 'refunds', 'incomes'].map((name) => currentRecords()[name].size);
  await saveExpense(LUNCH);
  await saveRefund(LUNCH, first('expenses').id);
  expect(sizes()).toEqual([0, 1, 0]);
  await saveIncome(SALARY, first('refunds').id);
  expect(sizes()).toEqual([0, 0, 1]);
  await saveExpense(LUNCH, first('incomes').id);
  expect(sizes()).toEqual([1, 0, 0]);
  await phone.lastNotice().undo();
  expect(sizes()).toEqual([0, 0, 1]);
});

test('a salary that begins in another month leaves Money on this one', async () => {
  await launchPhone();
  await saveIncome({ ...SALARY, date: '2027-02-01', repeat: { cycle: 'monthly' } });
  expect(useMoneyView.getState().month).toBeNull();
});

test('a refund outlasts its expense and its category', async () => {
  await launchPhone();
  await saveExpense(LUNCH);
  await saveRefund({ ...LUNCH, expenseId: first('expenses').id });
  await deleteExpense(first('refunds').expenseId);
  await deleteCategory('food');
  expect(first('refunds')).toMatchObject({ expenseId: null, categoryId: 'other' });
});

test('a clock that was ahead leaves no paydays behind, and its budget holds from now', async () => {
  const phone = await launchPhone();
  const paydays = () =>
    currentRecords()
      .incomes.all()
      .map(({ date }) => date);
  await saveIncome({ ...SALARY, repeat: { cycle: 'monthly' } });
  await openOn(phone, '2028-01-08');
  await setBudget(5000);
  await saveIncome({ ...SALARY, note: 'Bonus', date: '2028-01-08' });
  expect(paydays()).toHaveLength(14);

  await openOn(phone, '2027-01-09');
  expect(paydays()).toEqual(['2027-01-01', '2028-01-08']);
  expect(nextPayday(first('regularIncomes'))).toBe('2027-02-01');
  const { budget } = currentRecords().settings;
  expect([limitIn(budget, '2026-12'), limitIn(budget, '2027-01')]).toEqual([undefined, 5000]);
  await openOn(phone, '2027-02-01');
  expect(paydays()).toEqual(['2027-01-01', '2027-02-01', '2028-01-08']);
});
