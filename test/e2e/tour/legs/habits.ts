import { launch, scrollTo, segment, tab, tap } from '../steps';

export const legs = {
  Habits: {
    Habits: [launch(), tab('Habits')],
    HabitOrder: [tap('Reorder')],
    HabitArchive: [tap('Back', 'Archived habits')],
    'HabitDetail, long name': [tap('Back', /^Walk/)],
    'HabitDetail, delete sheet': [tap('Delete')],
    HabitEditor: [tap('Cancel', 'Edit', /^Schedule: /), segment('Chosen weekdays')],
    HabitDetail: [tap('Cancel', 'Discard', 'Back', /^Stretch, /), scrollTo(/choose a year$/)],
    'HabitDetail, day sheet': [tap(/^Tuesday 5 January/)],
  },
  'Counted habits': {
    'HabitDetail, counted': [launch(), tab('Habits'), tap(/^Water, 3 of 8/)],
    HabitDay: [tap(/On the train/)],
    'HabitEditor, counted': [tap('Cancel', 'Edit')],
  },
};
