import { launch, segment, tab, tap } from '../steps';

export const legs = {
  'Your week': {
    Week: [launch(), tab('Planner'), segment('Week'), tap('Your week')],
    WeekRecords: [tap(/^Tasks done/)],
  },
};
