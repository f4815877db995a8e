import { asTyped, CONTEXT, outcomeOf, shown, typed } from './outcome';

// Every line is typed on Friday 8 January 2027 at 13:50.
const KINDS = {
  'the first examples': {
    'dentist tue 3pm': 'appointment | dentist | 12 Jan 15:00-16:00',
    'Yoga every tue 6-7pm': 'event | Yoga | 12 Jan 18:00-19:00 | Weekly on Tue',
    'remind me to call home in 20 min': 'reminder | call home | 8 Jan 14:10',
    'gym mon wed fri 7am': 'habit | gym | 11 Jan 07:00 | Weekly on Mon, Wed, Fri',
    'tablets every day at 8am and 8pm': 'reminder | tablets | 8 Jan 08:00 20:00 | Daily',
    'rent on the 1st every month': 'task | rent | 1 Feb | Monthly on day 1',
    'water plants every 3 days': 'task | water plants | 8 Jan | Every 3 days',
    'review tomorrow at 4 for 45 min': 'event | review | 9 Jan 16:00-16:45',
    'party sat 8pm-1am': 'event | party | 9 Jan 20:00-10 Jan 01:00',
    '12,50 lunch': 'expense | 1250 | lunch | 8 Jan',
    'spent 30 on taxi': 'expense | 3000 | taxi | 8 Jan',
    'bp 128/82': 'bp | 128/82',
    'weight 72.5': 'weight | 72.5 kg',
    'sugar 5,6 fasting': 'sugar | 5.6 mmol/L | fasting',
    'slept 7h30': 'sleep | 7.5 h',
  },
  'a whole course': {
    'drops at 2pm and 8pm for 5 days':
      'reminder | drops | 8 Jan 14:00 20:00 | Daily, until 12 Jan 2027',
    'drops at 8am and 1pm for 5 days':
      'reminder | drops | 9 Jan 08:00 13:00 | Daily, until 13 Jan 2027',
    'drops at 8am and 8pm for 2 weeks':
      'reminder | drops | 8 Jan 08:00 20:00 | Daily, 28 times in all',
  },
  'a repeat from when it was done': {
    'descale kettle every 3 months after done':
      'task | descale kettle | 8 Jan | 3 months after it was last done',
    'sheets two weeks after it was last done tomorrow':
      'task | sheets | 9 Jan | 2 weeks after it was last done',
    'boiler every year from completion': 'task | boiler | 8 Jan | 1 year after it was last done',
    'invoice 3 days after completion of works': asTyped('invoice 3 days after completion of works'),
  },
  'money that came in': {
    'salary $2000': 'income | 200000 | salary | 8 Jan',
    'Salary 2,500 yesterday': 'income | 250000 | Salary | 7 Jan',
    'got paid 2500': 'income | 250000 | 8 Jan',
    'earned 50 babysitting': 'income | 5000 | babysitting | 8 Jan',
    'sold bike for 150': 'income | 15000 | sold bike | 8 Jan',
    '$50 from mum': 'income | 5000 | from mum | 8 Jan',
    'child benefit £96.00': 'income | 9600 | child benefit | 8 Jan',
    'got $30 back for shoes': 'refund | 3000 | shoes | 8 Jan',
    'refund 20 shoes': 'refund | 2000 | shoes | 8 Jan',
    'refund for the kettle 24.99': 'refund | 2499 | the kettle | 8 Jan',
    'train refund 12,50': 'refund | 1250 | train | 8 Jan',
    'I got a refund of €15 from the pharmacy': 'refund | 1500 | the pharmacy | 8 Jan',
    'cashback 5.00': 'refund | 500 | cashback | 8 Jan',
    'income tax 450.00': 'expense | 45000 | income tax | 8 Jan',
  },
  'a practitioner who is not visited': {
    'doctor who 8pm': 'task | doctor who | 8 Jan 20:00',
    'watch the good doctor 9pm': 'task | watch the good doctor | 8 Jan 21:00',
    'physio exercises 6pm': 'task | physio exercises | 8 Jan 18:00',
    'vet bill tomorrow 9am': 'task | vet bill | 9 Jan 09:00',
    'doctor Whorton 4pm': 'appointment | doctor Whorton | 8 Jan 16:00-17:00',
  },
  'a remark that is no aim and no thing': {
    'weight 80kg after squats': 'weight | 80 kg | after squats',
    'bp 150/95 above target': 'bp | 150/95 | above target',
  },
  dates: {
    'vet on 3 March': 'task | vet | 3 Mar',
    'vet March the 3rd, 2028': 'task | vet | 3 Mar 2028',
    'vet 29 feb': 'task | vet | 29 Feb 2028',
    'Rome sat and sun': 'event | Rome | 9 Jan-10 Jan',
    'vet 3 jan': 'task | vet | 3 Jan 2028',
    'vet Tue 12 Jan 9-10': 'appointment | vet | 12 Jan 09:00-10:00',
    'vet 2027-03-04': 'task | vet | 4 Mar',
    'vet on 13/2': 'task | vet | 13 Feb',
    'vet 2/13/27': 'task | vet | 13 Feb',
    'vet 13.2.2027': 'task | vet | 13 Feb',
    'vet 9.3.2027': 'task | vet | 9 Mar',
    'vet on 9.3.': 'task | vet | 9 Mar',
    'Flight LH 400 tue 09.03. 10:50-13:40': 'event | Flight LH 400 | 9 Mar 10:50-13:40',
    'vet on the 5th': 'task | vet | 5 Feb',
    'vet next sat': 'task | vet | 16 Jan',
    'vet next week thursday': 'task | vet | 14 Jan',
    'vet a week on tuesday': 'task | vet | 19 Jan',
    'vet in two weeks': 'task | vet | 22 Jan',
    'vet in a fortnight': 'task | vet | 22 Jan',
    'vet the day after tomorrow': 'task | vet | 10 Jan',
    'vet fri 9am': 'appointment | vet | 15 Jan 09:00-10:00',
    'vet fri 5pm': 'appointment | vet | 8 Jan 17:00-18:00',
    'tax by the end of the month': 'task | tax | 31 Jan',
    '3pm story time': 'task | story time | 8 Jan 15:00',
    'call Jan 3 pm': 'task | call Jan | 8 Jan 15:00',
    'Rome 12-15 march': 'event | Rome | 12 Mar-15 Mar',
    'Rome 28 dec to 2 jan': 'event | Rome | 28 Dec-2 Jan 2028',
    'Rome thu-sun': 'event | Rome | 14 Jan-17 Jan',
  },
  times: {
    'call 9am': 'task | call | 9 Jan 09:00',
    'call 10:30': 'task | call | 9 Jan 10:30',
    'call at 8': 'task | call | 8 Jan 20:00',
    'call tomorrow at 8': 'task | call | 9 Jan 08:00',
    'dinner tomorrow at 8': 'task | dinner | 9 Jan 20:00',
    'run tomorrow morning at 6': 'task | run | 9 Jan 06:00',
    'call tomorrow evening': 'task | call | 9 Jan 18:00',
    'call tomorrow 12am': 'task | call | 9 Jan 00:00',
    'call tomorrow at 12': 'task | call | 9 Jan 12:00',
    'call tomorrow 930am': 'task | call | 9 Jan 09:30',
    'call tomorrow 03:30': 'task | call | 9 Jan 03:30',
    'call at half past three': 'task | call | 8 Jan 15:30',
    'call mon at quarter to 1': 'task | call | 11 Jan 12:45',
    'call @ 15h30': 'task | call | 8 Jan 15:30',
    'call in 1h30': 'task | call | 8 Jan 15:20',
    'call in 12 hours': 'task | call | 9 Jan 01:50',
    'talk mon 11-1pm': 'event | talk | 11 Jan 11:00-13:00',
    'shift mon 22:00-6:00': 'event | shift | 11 Jan 22:00-12 Jan 06:00',
    'talk mon 10:00-09:00': 'event | talk | 11 Jan 10:00-09:00',
    'talk mon between 2 and 4': 'event | talk | 11 Jan 14:00-16:00',
    'talk mon 2pm for an hour and a half': 'event | talk | 11 Jan 14:00-15:30',
  },
  repeats: {
    'bins every other tuesday': 'task | bins | 12 Jan | Every 2 weeks on Tue',
    'standup daily at 9 except weekends': 'task | standup | 11 Jan 09:00 | Every weekday',
    'bins on mondays': 'task | bins | 11 Jan | Weekly on Mon',
    'review every week at 9am': 'task | review | 15 Jan 09:00 | Weekly on Fri',
    'work mon-fri 9-5': 'event | work | 11 Jan 09:00-17:00 | Every weekday',
    'walk every day except sunday': 'habit | walk | 8 Jan | Weekly on Mon, Tue, Wed, Thu, Fri, Sat',
    'club second tuesday of the month': 'task | club | 12 Jan | Monthly on the second Tuesday',
    'club every last friday': 'task | club | 29 Jan | Monthly on the last Friday',
    'meter last day of every month': 'task | meter | 31 Jan | Monthly on the last day',
    'filter every 3 months on the 5th': 'task | filter | 5 Feb | Every 3 months on day 5',
    'birthday every year on 3 March': 'event | birthday | 3 Mar- | Yearly on 3 March',
    "Mum's birthday 29 Jan": "event | Mum's birthday | 29 Jan-",
    "cake for Mum's birthday 28 Jan": "task | cake for Mum's birthday | 28 Jan",
    'wish Mum happy birthday 29 Jan': 'task | wish Mum happy birthday | 29 Jan',
    "plan Mum's birthday 20 Jan": "task | plan Mum's birthday | 20 Jan",
    'drops every morning and evening': 'reminder | drops | 8 Jan 09:00 18:00 | Daily',
    'drops every 8 hours from 6am': 'reminder | drops | 8 Jan 06:00 14:00 22:00 | Daily',
    'drops daily for 10 days': 'reminder | drops | 8 Jan | Daily, until 17 Jan 2027',
    'class every wed until 3 March': 'task | class | 13 Jan | Weekly on Wed, until 3 Mar 2027',
    'class every wed 6 times': 'task | class | 13 Jan | Weekly on Wed, 6 times',
    'swim 3 times a week': 'habit | swim | 8 Jan | 3 a week',
    'hike twice a month': 'habit | hike | 8 Jan | 2 a month',
    'gym 10x/month': 'habit | gym | 8 Jan | 10 a month',
    'read for 20 min every day': 'habit | read for 20 min | 8 Jan | Daily',
  },
  titles: {
    'remind me tomorrow at 9 to ring Sam': 'reminder | ring Sam | 9 Jan 09:00',
    'habit: floss': 'habit | floss | 8 Jan | Daily',
    '  Dentist,  TUE   3 PM. ': 'appointment | Dentist | 12 Jan 15:00-16:00',
    'Tomorrow: post the form': 'task | post the form | 9 Jan',
    'lunch (tomorrow) with İpek': 'task | lunch with İpek | 9 Jan',
    'watch "Friday" tomorrow 6–7pm': 'event | watch "Friday" | 9 Jan 18:00-19:00',
  },
  types: {
    'dentist appointment tue 3pm': 'appointment | dentist appointment | 12 Jan 15:00-16:00',
    'dentist 10.30': 'appointment | dentist | 9 Jan 10:30-11:30',
    'dentist 85.50': 'expense | 8550 | dentist | 8 Jan',
    'call the dentist tue 3pm': 'task | call the dentist | 12 Jan 15:00',
    'meeting 14.30': 'event | meeting | 8 Jan 14:30-15:30',
    'meditate every day': 'habit | meditate | 8 Jan | Daily',
    'lisinopril 10mg every day 8am': 'reminder | lisinopril | 9 Jan 08:00 | Daily',
    'water 8 glasses a day': 'habit | water | 8 Jan | Daily | 8 glasses a day',
    '10000 steps a day': 'habit | steps | 8 Jan | Daily | 10000 steps a day',
    'coffee at most 2 cups a day': 'habit | coffee | 8 Jan | Daily | at most 2 cups a day',
    'quit smoking': 'habit | quit smoking | 8 Jan | Daily | avoid',
    'review 14:30 90m': 'event | review | 8 Jan 14:30-16:00',
    'swim 14:30 200m': 'task | swim 200m | 8 Jan 14:30',
    'learn Welsh someday': 'task | learn Welsh | no date',
  },
  'routines and courses': {
    'pills at 8am and 8pm starting tomorrow': 'reminder | pills | 9 Jan 08:00 20:00 | Daily',
    'blood pressure every day 8am': 'reminder | blood pressure | 9 Jan 08:00 | Daily',
    'remind me to take medicine at 8am and 8pm':
      'reminder | take medicine | 8 Jan 08:00 20:00 | Daily',
    'remind me to call tomorrow at 8am and 8pm': 'reminder | call | 9 Jan 08:00 20:00',
    'remind me to take antibiotics at 8am for 7 days':
      'reminder | take antibiotics | 9 Jan 08:00 | Daily, until 15 Jan 2027',
    'drops at 8am and 8pm until 20 jan':
      'reminder | drops | 8 Jan 08:00 20:00 | Daily, until 20 Jan 2027',
    'remind me at 5pm to book a hotel for 3 days':
      'reminder | book a hotel for 3 days | 8 Jan 17:00',
    'remind me to plan tomorrow every day 11pm': 'reminder | plan tomorrow | 8 Jan 23:00 | Daily',
  },
  nights: {
    'call tonight at 12:30': 'task | call | 9 Jan 00:30',
    'call tonight at 1am': 'task | call | 9 Jan 01:00',
    'call tomorrow night at 2': 'task | call | 10 Jan 02:00',
    'call tonight at 11': 'task | call | 8 Jan 23:00',
  },
  expenses: {
    'spent $30 on taxi 2 days ago': 'expense | 3000 | taxi | 6 Jan',
    'spent 30 on taxi at 1pm': 'expense | 3000 | taxi | 8 Jan',
    'coffee €3': 'expense | 300 | coffee | 8 Jan',
    'laptop 1.234,56': 'expense | 123456 | laptop | 8 Jan',
    'bought 2 apples for 3': 'expense | 300 | 2 apples | 8 Jan',
    '8.20 bus yesterday': 'expense | 820 | bus | 7 Jan',
    'paid 40 for petrol on monday': 'expense | 4000 | petrol | 4 Jan',
  },
  readings: {
    'bp 131/84 at 8am': 'bp | 131/84 | 8 Jan 08:00',
    'bp 131/84 at 2pm': 'bp | 131/84 | 8 Jan 14:00',
    'bp 131/84 at 11pm': 'bp | 131/84 | 7 Jan 23:00',
    'bp 131/84 last night at 10': 'bp | 131/84 | 7 Jan 22:00',
    'bp 131/84 last night at 2': 'bp | 131/84 | 8 Jan 02:00',
    'bp 131/84 on monday at 8am': 'bp | 131/84 | 4 Jan 08:00',
    'bp 128/82 felt dizzy': 'bp | 128/82 | felt dizzy',
    'bp 128/82 20 min after coffee': 'bp | 128/82 | 20 min after coffee',
    'bp 135/85 yesterday evening': 'bp | 135/85 | 7 Jan 18:00',
    'sleep 8 hours tonight': 'task | sleep 8 hours | 8 Jan 20:00',
    'weight 70kg on 3 march': 'task | weight 70kg | 3 Mar',
    'weight 70kg by 3 march': 'task | weight 70kg | 3 Mar',
    'Blood pressure 128 over 82, pulse 64': 'bp | 128/82 | 64',
    'bp 300/90': 'bp | 300/90',
    'weight 160 lbs yesterday': 'weight | 160 lb | 7 Jan',
    'weight 11st 4': 'weight | 158 lb',
    'glucose 104 after lunch': 'sugar | 104 mg/dL | after lunch',
    'slept 6,5 hours last night': 'sleep | 6.5 h',
  },
};

describe.each(Object.entries(KINDS))('%s', (_, lines) => {
  test.each(Object.entries(lines))('%s', (line, outcome) => {
    expect(outcomeOf(line)).toBe(outcome);
  });
});

test.each([
  'buy 2 apples',
  'sun cream',
  'swim 50m',
  'read 20 pages',
  'book dentist appointment',
  'stop standing order',
  'Sam owes me $20',
  'refund Sam $20',
  'refund $20 to Sam',
  'chase $40 refund',
  '$40 refund pending',
  'received gas bill $80',
  'received 3 parcels',
  'sold 2 chairs',
  'salary review 2027',
  'bonus chapter 12',
  'weight 20kg limit for bag',
  'weight 23 kg per suitcase',
  'weight 70kg goal',
  'bp 120/80 is the target',
  'glucose 50 strips',
  'electric bill $80 due',
  'sugar 2 bags',
  'watch "Friday"',
  'meet at 10 Downing Street',
  'pay Sam £20',
  'spent 30 min on piano',
  'sugar 2 kg',
  'read section 9.3.',
  'ask about Berlin time',
])('“%s” stays as typed', (line) => {
  expect(typed(line)).toMatchObject({ parts: [], hint: undefined });
  expect(outcomeOf(line)).toBe(asTyped(line));
});

test.each([
  ['Sunday roast', 'Sunday'],
  ['weekly review', 'weekly'],
  ['run 5k in 25 min', 'in 25 min'],
  ['ask about Friday', 'Friday'],
  ['read John 3:16', '3:16'],
  ['hire a car for 7 days', 'for 7 days'],
  ['send flowers 14/2', '14/2'],
  ['renew the lease in March', 'in March'],
  ['water plants every few days', 'every few days'],
])('“%s” stays as typed, with a remark on “%s”', (line, words) => {
  expect(typed(line).hint).toContain(`“${words}” was not read`);
  expect(outcomeOf(line)).toBe(asTyped(line));
});

test.each([
  ['spent 30 on taxi last week', '“last week” was not read as a date or time.'],
  ['bp 128/82 2 months ago', '“2 months ago” was not read as a date or time.'],
  ['train 10.30', 'If 10.30 is a time, tap Event or Appointment.'],
  ['12.50 lunch yesterday', undefined],
])('“%s” is recorded, with the remark %s', (line, hint) => {
  expect(typed(line)).toMatchObject({ log: expect.anything(), hint });
});

test.each([
  ['vet on 3/4', '“on 3/4” could be 3 Apr or 4 Mar. Write the month’s name.'],
  ['vet on 31.2.', '“on 31.2.” is not a date.'],
  ['vet 31 feb', '“31 feb” is not a date.'],
  ['vet fri 12 jan', '12 Jan is a Tuesday, so “fri 12 jan” was not read.'],
  ['vet at 15am', '“at 15am” is not a time of day.'],
  ['call 3pm New York time', expect.stringContaining('another zone')],
  ['call at 15:00 CET', expect.stringContaining('another zone')],
  ['call 3-4pm Berlin time', expect.stringContaining('another zone')],
  ['feed the cat twice a day', 'Give each time for “twice a day”, as in “at 8am and 8pm”.'],
  ['club every second tuesday', expect.stringContaining('“every other”')],
  ['call today or tomorrow', expect.stringContaining('two dates')],
])('“%s” is not guessed at, and says why', (line, hint) => {
  expect(typed(line).hint).toEqual(hint);
  expect(outcomeOf(line)).toBe(asTyped(line));
});

test.each([
  ['2027-01-08T23:50', 'call in 20 min', 'task | call | 9 Jan 00:10'],
  ['2027-01-08T21:10', 'bins tonight', 'task | bins | 8 Jan 22:00'],
  [
    '2027-02-10T09:00',
    'rent on the 31st every month',
    'task | rent | 28 Feb | Monthly on the last day',
  ],
  ['2027-12-31T23:59', 'call tomorrow 9am', 'task | call | 1 Jan 2028 09:00'],
])('at %s, “%s”', (now, line, outcome) => {
  expect(shown(typed(line, {}, { ...CONTEXT, now }))).toBe(outcome);
});

test.each([
  ['₹450 rickshaw', '€', 'INR'],
  ['taxi 30 dollars', '€', '$'],
  ['taxi 30 euros', '€', null],
  ['taxi 30 usd', '$', null],
  ['taxi €30', 'EUR', null],
  ['gum 50 cents', '$', null],
  ['spent 30 on taxi', '€', null],
])(
  '“%s”, for someone who counts in %s, has the foreign currency %s',
  (line, currencySymbol, currency) => {
    expect(typed(line, {}, { ...CONTEXT, currencySymbol }).log.draft.currency).toBe(currency);
  },
);

test.each([
  ['call Jo tomorrow 9am', '9 Jan'],
  ['call Jo tomorrow', '9 Jan'],
  ['call Jo at 9am', '9 Jan'],
  ['call Jo today at 1am', '9 Jan'],
  ['call Jo on saturday', '9 Jan'],
  ['call Jo', '8 Jan'],
])('at 00:40 in a Friday that has not ended, “%s” is for %s', (line, day) => {
  const context = { ...CONTEXT, now: '2027-01-09T00:40', today: '2027-01-08' };
  expect(shown(typed(line, {}, context))).toContain(day);
});

test.each([
  ['lisinopril 10mg every day 8am', '10 mg'],
  ['levothyroxine 50mcg every day 8am', '1 dose'],
  ['take two paracetamol 500mg at 6pm', '1 dose'],
  ['ramipril 5mg x2 daily 8am', '1 dose'],
  ['metformin 1000mg a day at 8am and 8pm', '1 dose'],
  ['metformin 500mg 2 tablets at 8am and 8pm', '2 tablet'],
  ['amoxicillin 7,5ml at 8am, 2pm and 8pm for 5 days', '7.5 ml'],
  ['amoxicillin 250mg/5ml daily 8am', '1 dose'],
  ['remind me to take half a tablet at 9pm', '0.5 tablet'],
  ['warfarin 1 1/2 pills daily 6pm', '1.5 tablet'],
  ['inhaler two puffs every morning', '2 puff'],
  ['insulin 12 units every day 10pm', '12 unit'],
  ['syrup 2 x 5ml at 8am and 8pm', undefined],
  ['insulin twenty five units every day 8am', undefined],
  ['omega 3 capsules every day 8am', undefined],
  ['1 tablet then 2 tablets at 8am and 8pm', undefined],
  ['1-2 tablets every day 8am', undefined],
  ['1 or 2 tablets every day 8am', undefined],
  ['one and a half tablets every day 8am', undefined],
  ['tablets every day at 8am and 8pm', undefined],
  ['remind me to buy ibuprofen 200mg at 5pm', undefined],
  ['remind me to drink 500ml water every day 3pm', undefined],
  ['remind me to give the plants 5ml feed every sun 9am', undefined],
])('“%s” has the dose %s', (line, expected) => {
  const { type, dose } = typed(line);
  expect([type, dose && `${dose.quantity} ${dose.unit}`]).toEqual(['reminder', expected]);
});

test('a bare figure after something that is bought gets a remark', () => {
  expect(['lunch 12', 'chapter 12'].map((line) => typed(line).hint)).toEqual([
    'If 12 is a price, tap Expense.',
    undefined,
  ]);
});
