import { launch, segment, tab, tap } from '../steps';

export const legs = {
  Planner: {
    'Planner, day': [launch(), tab('Planner')],
    DayList: [tap(/^All day, /)],
    ItemEditor: [tap('Back', /^\d more, /, /^Meeting/)],
    'ItemEditor, zone sheet': [tap('More', 'Time zone')],
    'ItemEditor, scope sheet': [tap('Cancel', 'Delete')],
    'Planner, week': [tap('Cancel', 'Cancel', 'Back'), segment('Week')],
    'Planner, month': [segment('Month')],
  },
};
