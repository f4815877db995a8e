import fc from 'fast-check';
import { DAY_MS } from '@/constants/durations';
import { passedOverAlerts } from '@/rules/alerts/plan';
import { toReminderDraft } from '@/rules/reminders/draft';
import { toLocalTime } from '@/rules/time/zones';
import { syncAlerts } from '@/stores/alerts/sync';
import { alertWording } from '@/stores/alerts/wording';
import { dismissPassedOverAlerts } from '@/stores/alerts/zone';
import { currentMoment } from '@/stores/clock';
import { currentRecords } from '@/stores/records';
import { saveReminder } from '@/stores/reminders';
import { catchUp } from '@/stores/session';
import { aBill, aHabit, anItem, aReminder, at, recordsWith, ZONE } from '../support/builders';
import { launchPhone } from '../support/phone';

const [NEW_YORK, LOS_ANGELES, TOKYO] = ['America/New_York', 'America/Los_Angeles', 'Asia/Tokyo'];

const setClock = (instant) => jest.spyOn(Date, 'now').mockReturnValue(instant);

const passedOver = () =>
  passedOverAlerts(currentRecords(), currentMoment(), alertWording(currentRecords()));

async function traveller(rows = { reminders: [aReminder()] }) {
  const phone = await launchPhone({ records: recordsWith(rows), now: '2027-01-08T07:00' });
  return Object.assign(phone, {
    async landIn(zone) {
      phone.region.zone = zone;
      await catchUp();
      await syncAlerts();
    },
    ringsUntil: async (local) =>
      (await phone.advanceTo(local)).map(
        ({ fireAt, payload }) => `${toLocalTime(fireAt, phone.region.zone)} ${payload.title}`,
      ),
  });
}

describe('after a flight west', () => {
  test('nothing unticked rings again, after a restart or a second leg either', async () => {
    const phone = await traveller({
      reminders: [aReminder({ repeatUntilDone: true })],
      habits: [aHabit({ reminderTime: '16:00' })],
      plannerItems: [anItem({ alerts: [0, 60] })],
      bills: [aBill({ nextDue: '2027-01-09' })],
    });
    expect(await phone.ringsUntil('2027-01-08T17:05')).toHaveLength(4);
    await phone.landIn(NEW_YORK);
    await phone.launch();
    await phone.landIn(LOS_ANGELES);
    expect(await phone.ringsUntil('2027-01-09T17:00')).toEqual([
      '2027-01-08T17:30 Pick up parcel',
      '2027-01-09T16:00 Stretch',
      '2027-01-09T17:00 Tablets',
    ]);
  });

  test('a pinned event and a new reminder ring in the hours that come twice', async () => {
    const call = anItem({
      type: 'event',
      title: 'Call',
      start: '2027-01-08T20:00',
      end: '2027-01-08T21:00',
      zone: ZONE,
      alerts: [0],
    });
    const phone = await traveller({ reminders: [aReminder()], plannerItems: [call] });
    await phone.advanceTo('2027-01-08T19:00');
    await phone.landIn(NEW_YORK);
    await saveReminder(toReminderDraft(aReminder({ title: 'Hotel', at: '2027-01-08T15:00' })));
    expect(await phone.ringsUntil('2027-01-08T23:00')).toEqual([
      '2027-01-08T14:00 Call',
      '2027-01-08T15:00 Hotel',
    ]);
  });

  test('a dose that the phone never rang still rings', async () => {
    const phone = await traveller();
    setClock(at('2027-01-08T18:00').instant);
    await phone.landIn(NEW_YORK);
    expect(await phone.ringsUntil('2027-01-08T23:00')).toEqual(['2027-01-08T17:00 Tablets']);
  });

  test('so does one from after the alerts had run out', async () => {
    const phone = await traveller();
    await phone.advanceTo('2027-03-01T18:00');
    await phone.landIn(NEW_YORK);
    expect(await phone.ringsUntil('2027-03-01T23:00')).toEqual(['2027-03-01T17:00 Tablets']);
  });
});

describe('after a flight east', () => {
  test('the times that were jumped over are told once', async () => {
    const phone = await traveller({
      reminders: [
        aReminder({
          at: '2027-01-08T13:00',
          times: ['13:00', '17:00', '23:00'],
          repeatUntilDone: true,
        }),
      ],
      habits: [aHabit({ reminderTime: '16:00' })],
    });
    await phone.advanceTo('2027-01-08T13:05');
    await phone.landIn(TOKYO);
    await phone.launch();
    expect(passedOver()).toEqual([
      { title: 'Stretch', time: '2027-01-08T16:00' },
      { title: 'Tablets', time: '2027-01-08T17:00' },
    ]);
    await dismissPassedOverAlerts();
    await phone.launch();
    expect(passedOver()).toEqual([]);
  });

  test('such a time rings after all if the zone changes back', async () => {
    const phone = await traveller();
    await phone.advanceTo('2027-01-08T13:00');
    await phone.landIn(TOKYO);
    await phone.landIn(ZONE);
    expect(passedOver()).toEqual([]);
    expect(await phone.ringsUntil('2027-01-08T23:00')).toEqual(['2027-01-08T17:00 Tablets']);
  });
});

test('on any journey, each dose rings once or is told', async () => {
  const zones = [ZONE, NEW_YORK, TOKYO, 'Asia/Kolkata', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'];
  const aLeg = fc.tuple(fc.integer({ min: 0, max: 40 }), fc.constantFrom(...zones));
  const times = ['08:00', '14:00', '23:30'];
  await fc.assert(
    fc.asyncProperty(fc.array(aLeg, { maxLength: 4 }), async (legs) => {
      const phone = await traveller({ reminders: [aReminder({ at: '2027-01-08T08:00', times })] });
      const told = [];
      for (const [hours, zone] of legs) {
        await phone.scheduler.advanceTo(Date.now() + (hours * DAY_MS) / 24);
        await phone.landIn(zone);
        told.push(...passedOver().map(({ time }) => time));
      }
      await phone.advanceTo('2027-01-18T00:00');
      const rang = phone.scheduler.fired.map(({ payload }) => payload.occurrence.slot);
      expect(rang).toEqual([...new Set(rang)]);
      expect(new Set([...rang, ...told]).size).toBe(10 * times.length);
    }),
    { numRuns: 40 },
  );
});

describe.each([365, -365])('a clock that was %i days out leaves nothing silent', (days) => {
  const right = at('2027-01-08T07:00').instant;
  const wrong = at('2027-01-08T18:00').instant + days * DAY_MS;

  test.each([true, false])('once corrected (the app opened meanwhile: %s)', async (opened) => {
    const phone = await traveller();
    await phone.scheduler.advanceTo(wrong);
    if (opened) await catchUp();
    setClock(right);
    await catchUp();
    expect(await phone.ringsUntil('2027-01-08T23:00')).toEqual(['2027-01-08T17:00 Tablets']);
  });

  test('if the zone changed meanwhile, not even when that day really comes', async () => {
    const phone = await traveller({ reminders: [aReminder({ at: '2025-01-01T17:00' })] });
    await phone.scheduler.advanceTo(wrong);
    await catchUp();
    await phone.landIn(NEW_YORK);
    for (const day of ['2027-01-08', '2028-01-08']) {
      setClock(at(`${day}T13:00`, NEW_YORK).instant);
      await catchUp();
      expect(await phone.ringsUntil(`${day}T23:00`)).toEqual([`${day}T17:00 Tablets`]);
    }
  });
});

test('a snooze pressed with the clock a year ahead does not silence its dose', async () => {
  const phone = await traveller();
  const [first] = await phone.advanceTo('2028-01-08T07:00');
  await phone.scheduler.press('snooze', first);
  setClock(at().instant);
  await catchUp();
  expect(await phone.ringsUntil('2027-01-08T23:00')).toEqual(['2027-01-08T17:00 Tablets']);
});
