import { currentRecords } from '@/stores/records';
import { anItem, recordsWith } from '../support/builders';
import { press, renderApp, type } from '../support/renderApp';

test('an item opens from the timeline, and the month shows the change', async () => {
  await renderApp({ records: recordsWith({ plannerItems: [anItem()] }) });
  await press('Planner', 'tab');
  await press('Pick up parcel, 17:30, Task, Friday 8 January');
  type('Title', 'Post\nparcel');
  await press('Save');
  await press('Month', 'radio');
  await press('Post parcel', 'checkbox');
  expect(currentRecords().plannerItems.all()).toMatchObject([{ title: 'Post parcel', done: true }]);
});
