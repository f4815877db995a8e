import { newId } from './builders';

const blank = { systolic: null, diastolic: null, value: null, context: '', at: '2027-01-08T07:40' };

export const aPressure = (systolic = 124, diastolic = 79, fields = {}) => ({
  ...blank,
  id: newId(),
  type: 'bp',
  unit: 'mmHg',
  systolic,
  diastolic,
  ...fields,
});

export const aReading = (type, value, unit, fields = {}) => ({
  ...blank,
  id: newId(),
  type,
  value,
  unit,
  ...fields,
});

export const aLabSummary = (fields = {}) => ({
  id: newId(),
  title: 'Blood panel',
  date: '2027-01-05',
  summary: 'HbA1c 5.4%',
  documentId: null,
  ...fields,
});

/** A week of 7.5-hour nights and half-hour naps. */
export const nightsAndNaps = () =>
  [2, 3, 4, 5, 6, 7, 8].flatMap((day) => [
    aReading('sleep', 7.5, 'h', { at: `2027-01-0${day}T07:00` }),
    aReading('sleep', 0.5, 'h', { at: `2027-01-0${day}T13:30`, context: 'nap' }),
  ]);
