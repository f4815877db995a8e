import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { datePicker } from '@/device/datePicker';
import { system } from '@/device/system';
import { clockOf, dayOf } from '@/rules/time/localTime';
import { toInstant, toLocalTime } from '@/rules/time/zones';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/**
 * The native picker goes by the zone's true rules. `Date` stays in the process's zone, so that the
 * two disagree as they can on Hermes.
 */
async function pick(phoneZone, request, choice) {
  jest.spyOn(system, 'readRegion').mockReturnValue({ zone: phoneZone });
  let shown;
  function nativePicker({ mode, value, timeZoneName = phoneZone, onValueChange }) {
    const local = toLocalTime(value.getTime(), timeZoneName);
    const parts = { date: dayOf(local), time: clockOf(local) };
    shown = parts[mode];
    parts[mode] = choice;
    onValueChange({}, new Date(toInstant(`${parts.date}T${parts.time}`, timeZoneName)));
  }
  DateTimePickerAndroid.open.mockImplementation(nativePicker);
  const saved = await (datePicker.openDialog?.(request) ??
    new Promise((onChange) => nativePicker(datePicker.Input({ ...request, onChange }).props)));
  return { shown, saved };
}

describe.each([
  'America/Vancouver',
  'America/Edmonton',
  'Africa/Casablanca',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
])('in %s', (zone) => {
  test.each([
    ['time', '08:00', '00:00'],
    ['time', '23:59', '08:00'],
    ['date', '2027-03-14', '2027-11-07'],
    ['date', '2026-12-31', '1990-01-01'],
  ])('the %s picker shows %s and saves %s', async (mode, value, choice) => {
    expect(await pick(zone, { mode, value }, choice)).toEqual({ shown: value, saved: choice });
  });
});
