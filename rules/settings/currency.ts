import * as v from 'valibot';
import { requiredText } from '@/rules/records/fields';

export const COMMON_CURRENCY_SYMBOLS = ['$', '€', '£', '¥', '₹', 'kr'];

export const currencyDraftSchema = v.object({
  symbol: v.pipe(
    requiredText('symbol', 5),
    v.check(
      (symbol) => !/[\d+\-−]|^[.,]+$/.test(symbol),
      'That would read as part of the amount. Use a sign or letters, such as € or CHF.',
    ),
  ),
});
