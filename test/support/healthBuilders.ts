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
