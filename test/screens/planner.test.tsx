import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { ScrollView } from 'react-native';
import { DayColumn } from '@/app/planner/timeline/DayColumn';
import { layOutTimeline } from '@/app/planner/timeline/measures';
import { createFormat, FormatContext } from '@/components/common/format';
import { plannerDays } from '@/rules/planner/plannerDays';
import { currentRecords } from '@/stores/records';
import { anItem, at, recordsWith } from '../support/builders';
import { press, renderApp, settle, type } from '../support/renderApp';

test('an item opens from the timeline, the month shows the change, and the next opens at its top', async () => {
  await renderApp({ records: recordsWith({ plannerItems: [anItem()] }) });
  await press('Planner', 'tab');
  await press('Pick up parcel, 17:30, Task, Friday 8 January');
  type('Title', 'Post\nparcel');
  await press('Save');
  await press('Month', 'radio');
  await press('Post parcel', 'checkbox');
  expect(currentRecords().plannerItems.all()).toMatchObject([{ title: 'Post parcel', done: true }]);

  const { scrollTo } = ScrollView.prototype;
  scrollTo.mockClear();
  await press(/^Saturday 9 January/, 'radio');
  expect(scrollTo).not.toHaveBeenCalled();
  await press('Next month');
  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});

test('an empty week goes to its first plan, if that is out of view', async () => {
  await renderApp();
  await press('Planner', 'tab');
  await press('Week', 'radio');
  await press('Today');
  const { scrollTo } = ScrollView.prototype;
  const [morning] = scrollTo.mock.lastCall;
  await press('Quick Entry');
  type('Title', 'Ferry tomorrow 5am to 6am');
  await settle();
  await press('Save');
  expect(scrollTo.mock.lastCall[0].y).toBeLessThan(morning.y);
});

test('a block that was scrolled to is never drawn as it was before a change', () => {
  const day = '2027-01-08';
  const format = createFormat({ today: day, calendarDay: day, dayEnd: '00:00', clock24: true });
  function column(title, onRender) {
    const days = plannerDays(
      recordsWith({ plannerItems: [anItem({ title })] }),
      { from: day, to: day },
      at(),
    );
    const { columns, scale } = layOutTimeline(days, 390, 600, { textScale: 1 });
    return (
      <NavigationContainer>
        <FormatContext value={format}>
          <Profiler id="column" onRender={onRender}>
            <DayColumn {...columns[0]} scale={scale} width={340} top={0} bottom={100} />
          </Profiler>
        </FormatContext>
      </NavigationContainer>
    );
  }
  render(column('Before', () => {}));
  const stale = new Set();
  screen.rerender(column('After', () => stale.add(!!screen.queryByText('Before'))));
  expect([...stale]).toEqual([false]);
});
