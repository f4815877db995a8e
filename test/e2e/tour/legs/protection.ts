import { fill, launch, more, see, tap, toggle } from '../steps';

async function typeTheKey({ app }) {
  await app.tap('See it again');
  const key = await app.text(/^(\w{4}\s+){7}\w{4}$/).innerText();
  await app.tap('I have kept it');
  await app.fill('Key', key);
}

export const legs = {
  'Protected backups': {
    'Recovery key': [
      launch(),
      more('Settings'),
      tap('Back up'),
      toggle('Protect'),
      see('Keep it off this phone'),
    ],
    'Recovery key, mistyped': [
      tap('I have kept it'),
      fill('Key', '0123 4567 89AB CDEF '.repeat(2)),
      tap('Protect'),
      see(/^This differs/),
    ],
    'Backup, protected': [
      typeTheKey,
      tap('Protect'),
      toggle('Daily copy'),
      see(/^Last copied today/),
    ],
  },
};
