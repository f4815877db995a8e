import { launch, more, tab, tap } from '../steps';

export const legs = {
  'A new install': {
    'Today, empty': [launch({ records: undefined })],
    'Planner, empty': [tab('Planner')],
    'Habits, empty': [tab('Habits')],
    'Money, empty': [tab('Money')],
    'Reminders, empty': [more('Reminders')],
    'Health, empty': [tap('Back'), more('Health')],
    'Bills, empty': [tap('Back'), more('Bills')],
    'Notes, empty': [tap('Back'), more('Notes')],
    'Documents, empty': [tap('Back'), more('Documents')],
  },
};
