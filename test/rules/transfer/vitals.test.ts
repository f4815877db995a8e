import { formatReading } from '@/rules/health/wording';
import { imported, review } from '../../support/transfer';

const readings = (file, options = {}) =>
  imported(file, options).rows.vitals.map(
    (vital) => `${vital.at.slice(5)} ${formatReading(vital, '.')}`,
  );

test.each([
  [
    'a twelve-hour clock',
    'Date,Time,Systolic (mmHg),Diastolic (mmHg)\n"Jan 4, 2027",12:05 AM,120,80\n"Jan 4, 2027",12:05 PM,121,81',
    ['01-04T00:05 120 / 80', '01-04T12:05 121 / 81'],
  ],
  [
    'Unix times',
    'timestampUnixMs, systolic, diastolic\n1799046000000, 120, 80',
    ['01-04T08:00 120 / 80'],
  ],
  [
    'several vitals in a row',
    'Date,Blood pressure,Blood Sugar (mg/dL),Fat mass (kg),Weight (lbs),Total body water\n2027-01-04 08:00,120/80,99,20,170.5,55',
    ['01-04T08:00 120 / 80', '01-04T08:00 99 mg/dL', '01-04T08:00 170.5 lb'],
  ],
  [
    'a row of units',
    'Datum;Uhrzeit;Gewicht\n;;kg\n24.12.2026;7.30;72,125',
    ['12-24T07:30 72.125 kg'],
  ],
  [
    'a sensor with two columns',
    'Glucose data,Generated on,2027-01-08 18:00\nDevice,Device Timestamp,Historic Glucose mmol/L,Scan Glucose mmol/L\nA,12-24-2026 08:15 AM,5.1,\nA,12-24-2026 01:15 PM,,9.4',
    ['12-24T08:15 5.1 mmol/L', '12-24T13:15 9.4 mmol/L'],
  ],
  [
    'two readings of one vital',
    'Date,Fasting glucose (mg/dL),Evening glucose (mg/dL)\n2027-01-04,95,140',
    ['01-04T12:00 95 mg/dL', '01-04T12:00 140 mg/dL'],
  ],
  [
    'one reading in two units',
    'Date,Glucose Value (mg/dL),Glucose Value (mmol/L)\n2027-01-04,90,5',
    ['01-04T12:00 90 mg/dL'],
  ],
  [
    'days as headings',
    'Time,Weight,BMI\n"Jan 4, 2027",\n7:10 AM,12 st 4 lb,24',
    ['01-04T07:10 172 lb'],
  ],
  [
    'sleep in minutes',
    'Start Time,End Time,Minutes Asleep,Time in Bed\n2027-01-03 11:10PM,2027-01-04 6:40AM,412,450',
    ['01-04T06:40 6 h 52 min'],
  ],
  [
    'sleep in stages',
    'from,to,light (s),deep (s),awake (s)\n2027-01-03 23:00,2027-01-04 07:00,18000,"7,200",900',
    ['01-04T07:00 7 h'],
  ],
  [
    'a header above each night, and raw figures beside it',
    [250, 300]
      .map(
        (count, i) =>
          `To,Hours,DeepSleep${',0:05'.repeat(count)}\n2027-01-0${4 + i} 07:00,7.5,0.4${',1'.repeat(count)}`,
      )
      .join('\n'),
    ['01-04T07:00 7 h 30 min', '01-05T07:00 7 h 30 min'],
  ],
  [
    'remarks under “REM”',
    'Date,SYS,DIA,REM\n2027-01-04 08:00,120,80,30 min',
    ['01-04T08:00 120 / 80'],
  ],
  [
    'a unit that tells what was measured',
    'date,value,unit\n2027-01-04 08:00,170.5,lb',
    ['01-04T08:00 170.5 lb'],
  ],
  [
    'a time under an unknown header',
    'Date,Aika,SYS,DIA\n2027-01-04,8:15,120,80',
    ['01-04T08:15 120 / 80'],
  ],
  [
    'sleep as people write it',
    'Date,Sleep\n2027-01-04,7:30\n2027-01-05,6h 15m\n2027-01-06,8 hours',
    ['01-04T12:00 7 h 30 min', '01-05T12:00 6 h 15 min', '01-06T12:00 8 h'],
  ],
])('%s', (_, file, expected) => {
  expect(readings(file)).toEqual(expected);
});

test('a unit is asked for, and never guessed', () => {
  const file = 'Date,Weight\n2027-01-04,150';
  expect(review(file).question.options.map(({ label }) => label)).toEqual(['kg', 'lb']);
  expect(readings(file, { answers: { weight: 'lb' } })).toEqual(['01-04T12:00 150 lb']);
  expect(imported('Date,Glucose (g/L)\n2027-01-04,1.1').reasons).toEqual([
    expect.stringContaining('“g/L”'),
  ]);
});

test('rows that hold no possible reading are reported', () => {
  const { rows, reasons, adjusted } = imported(`date;systolic;diastolic;pulse;bodyweight
2027-01-01 08:00;null;null;null;
2027-01-02 08:00;312;315;46;
2027-01-03 08:00;null;null;null;90000.0
2027-01-04 08:00;120;;60;
2027-01-05 08:00;120;80;999;
2027-01-06 08:00;120;80;61;`);
  expect(rows.vitals.map(({ pulse }) => pulse)).toEqual([undefined, 61]);
  expect(adjusted).toEqual([
    { about: 'Row 6', reason: expect.stringContaining('without its pulse') },
  ]);
  expect(reasons).toEqual([
    'No blood pressure, sugar, weight or sleep.',
    '312/315 is out of range. Systolic must be from 50 to 260 mmHg.',
    '90000 is out of range. Weight must be from 1 to 500 kg.',
    'Blood pressure needs both systolic and diastolic.',
  ]);
});

test('a night that the tracker missed is not a night without sleep', () => {
  expect(imported('to,light (s),deep (s)\n2027-01-04 07:00,0,0').reasons).toEqual([
    'No sleep was recorded.',
  ]);
});

test('a second table is not read under the first one’s header', () => {
  const { rows, reasons } = imported(
    'Date,Weight (kg)\n2027-01-04,70\nDate,Weight (kg)\n2027-01-05,71\n\nDate,Calories\n2027-01-04,300',
  );
  expect(rows.vitals.map(({ value }) => value)).toEqual([70, 71]);
  expect(reasons).toEqual([expect.stringContaining('another table')]);
});

const inFull = (file, options = {}) =>
  imported(file, options).rows.vitals.map((vital) =>
    [vital.at.slice(11), formatReading(vital, '.'), vital.pulse, vital.context]
      .filter(Boolean)
      .join(', '),
  );

test.each([
  [
    'Time,BP,Pulse,Time,BP,Pulse',
    '07:00,128/82,60,21:00,139/88,90',
    ['07:00, 128 / 82, 60', '21:00, 139 / 88, 90'],
  ],
  [
    'Time,BP,Pulse,Time,BP,Pulse',
    '07:00,128/82,,,139/88,90',
    ['07:00, 128 / 82', '12:00, 139 / 88, 90'],
  ],
  ['BP,Time,BP,Time', '128/82,07:00,139/88,21:00', ['07:00, 128 / 82', '21:00, 139 / 88']],
  [
    'AM BP,AM Pulse,PM BP,PM Pulse,Weight (kg)',
    '128/82,60,139/88,90,70',
    ['12:00, 128 / 82, 60, AM', '12:00, 139 / 88, 90, PM', '12:00, 70 kg'],
  ],
  [
    'AM Time,AM BP,PM Time,PM BP',
    '7:00,128/82,9:00,139/88',
    ['07:00, 128 / 82, AM', '21:00, 139 / 88, PM'],
  ],
  ['AM BP,PM BP,AM Pulse', '128/82,139/88,60', ['12:00, 128 / 82, 60, AM', '12:00, 139 / 88, PM']],
  [
    'Morning Systolic,Evening Systolic,Evening Diastolic,Morning Diastolic,Morning Pulse,Evening Pulse',
    '128,139,88,82,60,90',
    ['12:00, 128 / 82, 60, Morning', '12:00, 139 / 88, 90, Evening'],
  ],
  ['Time,,BP', '7:30,PM,128/82', ['19:30, 128 / 82']],
  ['Time,AM/PM,BP', '12:30,a.m.,128/82', ['00:30, 128 / 82']],
  ['Time,BP', 'PM 7:12,128/82', ['19:12, 128 / 82']],
  ['Time,BP', '下午7:12,128/82', ['19:12, 128 / 82']],
  ['Time,BP,Note', '7:12 Uhr,128/82/66,-', ['07:12, 128 / 82, 66']],
])('%s reads %s', (headers, cells, expected) => {
  expect(inFull(`Date,${headers}\n2026-12-28,${cells}`)).toEqual(expected);
});

test.each([
  ['21/12/2026 9.33.45', '12-21T09:33'],
  ['2026/12/21 下午7:12:05', '12-21T19:12'],
  ['2026. 12. 21. PM 7:12', '12-21T19:12'],
  ['2026-12-21T07:12-05:30', '12-21T13:42'],
])('%s is %s', (date, time) => {
  expect(readings(`Date,BP\n${date},128/82`)).toEqual([`${time} 128 / 82`]);
});

test('a time with a word that may mean the evening is named as unread', () => {
  expect(imported('Date,Time,BP\n2026-12-28,7:12 ip.,128/82').reasons).toEqual([
    '“7:12 ip.” is not a time.',
  ]);
});

test.each(['UTC-0500', '-05:00', '-5', '-300', '-18000000'])(
  'the offset %s is used if the time is UTC',
  (offset) => {
    const file = (time) => `Date,Offset,BP\n2026-12-28 ${time},${offset},128/82`;
    expect(readings(file('02:00Z'))).toEqual(['12-27T21:00 128 / 82']);
    expect(review(file('02:00')).question.topic).toBe('times');
    expect(readings(file('02:00'), { answers: { times: 'utc' } })).toEqual([
      '12-27T21:00 128 / 82',
    ]);
    expect(readings(file('02:00'), { answers: { times: 'local' } })).toEqual([
      '12-28T02:00 128 / 82',
    ]);
  },
);

test('two people’s readings are not mixed', () => {
  const file = 'Date,User,BP\n2026-12-28,1,128/82\n2026-12-28,2,150/95';
  expect(review(file).question.topic).toBe('person');
  expect(inFull(file, { answers: { person: '2' } })).toEqual(['12:00, 150 / 95']);
});

test('as in the form, no reading is from the future', () => {
  const { rows, reasons } = imported('Date,BP\n2027-01-08,128/82\n2027-01-09,128/82');
  expect([rows.vitals.length, reasons]).toEqual([1, ['Its date is in the future.']]);
});
