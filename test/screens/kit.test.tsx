import { render, screen, userEvent } from '@testing-library/react-native';
import { Pressable } from 'react-native';
import { memoControl } from '@/components/common/memoControl';
import * as glyphs from '@/components/icons/glyphs';
import { glyphPath } from '@/dev/glyphs/glyphPath';
import * as lucide from '@/dev/glyphs/lucide';

test('every icon is Lucide’s, as one path of plain numbers', () => {
  expect({ ...glyphs }).toEqual(
    Object.fromEntries(Object.entries(lucide).map(([name, icon]) => [name, glyphPath(icon)])),
  );
  for (const glyph of Object.values(glyphs)) expect(glyph).toMatch(/^M[-\d .,achlmqstvz]+$/i);
});

test('each shape of an icon starts from the origin, and keeps its measures', () => {
  const node = [
    ['circle', { cx: '12', cy: '10', r: '4' }],
    ['path', { d: 'm4 4 2 2' }],
    ['rect', { x: '1', y: '2', width: '10', height: '6' }],
    ['line', { x1: '1', y1: '2', x2: '3', y2: '4' }],
  ];
  expect(glyphPath({ node }).split('M').slice(1)).toEqual([
    '12 6h0a4 4 0 0 1 4 4v0a4 4 0 0 1 -4 4h0a4 4 0 0 1 -4 -4v0a4 4 0 0 1 4 -4z',
    '0 0m4 4 2 2',
    '1 2h10v6h-10v-6z',
    '1 2L3 4',
  ]);
});

test('a filled dot is left with no hole', () => {
  const node = [['circle', { cx: '13', cy: '7', r: '1', fill: 'currentColor' }]];
  expect(glyphPath({ node })).toMatch(/zM12 7h2$/);
});

test('a control is drawn again for a new label but not a new handler, and calls the latest', async () => {
  const draw = jest.fn((props) => <Pressable role="button" {...props} />);
  const Control = memoControl((props) => draw(props));
  const [first, second] = [jest.fn(), jest.fn()];
  render(<Control aria-label="Save" onPress={first} />);
  screen.rerender(<Control aria-label="Save" onPress={second} />);
  await userEvent.press(screen.getByRole('button'));
  expect([draw, first, second].map(({ mock }) => mock.calls.length)).toEqual([1, 0, 1]);

  screen.rerender(<Control aria-label="Saved" onPress={second} />);
  expect(screen.getByRole('button', { name: 'Saved' })).toBeOnTheScreen();
});
