import { getLocales } from 'expo-localization';
import { printAsync, printToFileAsync } from 'expo-print';
import { printer } from '@/device/printer';

const mockMoves = [];

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('@/device/files', () => ({ targetAt: (path) => ({ uri: `file:///${path}` }) }));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    // Like the real one, a move is not over when the call returns.
    this.move = (target) =>
      new Promise((resolve) => setTimeout(() => resolve(mockMoves.push([uri, target.uri]))));
  },
}));

const failure = (code) => Object.assign(new Error(code), { code });

beforeEach(() => getLocales.mockReturnValue([{ regionCode: 'GB' }]));

test.each([
  ['US', 612, 792],
  ['DE', 595, 842],
  [null, 595, 842],
])('the paper in region %s is %d by %d points', async (regionCode, width, height) => {
  getLocales.mockReturnValue([{ regionCode }]);
  await printer.print('<p>Report</p>');
  expect(printAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: '<p>Report</p>', width, height }),
  );
});

test('closing the print dialog is not a failure, but a failed job is', async () => {
  printAsync.mockRejectedValueOnce(failure('ERR_PRINT_INCOMPLETE'));
  await expect(printer.print('<p>')).resolves.toBeUndefined();
  printAsync.mockRejectedValueOnce(failure('ERR_PRINTING_JOB_FAILED'));
  await expect(printer.print('<p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

test('the PDF has its proper name by the time it is handed back', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/5f1c.pdf', numberOfPages: 1 });
  await printer.printToFile('<p>', 'cache/outgoing/1/Report.pdf');
  expect(mockMoves).toEqual([
    ['file:///cache/Print/5f1c.pdf', 'file:///cache/outgoing/1/Report.pdf'],
  ]);
});
