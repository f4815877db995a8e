import { launch, segment, tab, tap } from '../steps';

export const legs = {
  Planner: {
    'Planner, day': [launch(), tab('Planner')],
    DayList: [tap(/^\d+ items, .*–16:/)],
    ItemEditor: [tap(/^Meeting/, /^When: /, 'More', 'Step')],
    'ItemEditor, alerts sheet': [tap(/^Alert: /)],
    'ItemEditor, zone sheet': [tap('Cancel', 'More', 'Time zone')],
    'ItemEditor, repeat after sheet': [
      tap('Cancel'),
      segment('Task'),
      tap(/^Repeat: /),
      segment('After it is done…'),
    ],
    'ItemEditor, scope sheet': [tap('Cancel', 'Delete')],
    'Planner, week': [tap('Cancel', 'Cancel', 'Discard', 'Back'), segment('Week')],
    'Planner, month': [segment('Month')],
    'Planner, list': [segment('List')],
  },
};
