import { screen } from '@testing-library/react-native';
import { sampleRecords } from '@/dev/sample/records';
import { at } from '../support/builders';
import { press, renderApp } from '../support/renderApp';

function mockNoteLoading(name) {
  (globalThis.loadedLibraries ??= []).push(name);
  return jest.requireActual(name);
}

jest.mock('@shopify/react-native-skia', () => mockNoteLoading('Skia'));
jest.mock('chrono-node/en', () => mockNoteLoading('chrono'));
jest.mock('fflate', () => mockNoteLoading('fflate'));
jest.mock('ical.js', () => mockNoteLoading('ical.js'));
jest.mock('papaparse', () => mockNoteLoading('papaparse'));
jest.mock('@/app/navigation/useIdleWork');

test('a launch loads neither the charts nor the importers', async () => {
  await renderApp({ records: sampleRecords(at()) });
  expect(screen.getByText('Schedule')).toBeOnTheScreen();
  expect(globalThis.loadedLibraries).toBeUndefined();

  await press('More', 'tab');
  await press(/^Settings/);
  await press(/^Import and export/);
  expect(globalThis.loadedLibraries).toContain('papaparse');
});
