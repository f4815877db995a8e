import { ONLY_PART } from '@/rules/records/layouts';
import { toInstant, toLocalTime } from '@/rules/time/zones';
import { syncAlerts } from '@/stores/alerts/sync';
import { useNotices } from '@/stores/notices';
import { connectPorts } from '@/stores/ports';
import { loadRecords } from '@/stores/records';
import { RecordKeeper } from '@/stores/saving/recordKeeper';
import { beginSession, handleAlertAnswer, openSession } from '@/stores/session';
import { newId, NOW, ZONE } from './builders';
import { MemoryExchange, MemoryFolders } from './memoryExchange';
import { MemoryFiles } from './memoryFiles';
import { MemoryKeyStore, nodeCryptography } from './memoryKeys';
import { MemoryLock } from './memoryLock';
import { MemoryPickers } from './memoryPickers';
import { MemoryPrinter } from './memoryPrinter';
import { MemoryScheduler } from './memoryScheduler';
import { MemoryStorage } from './memoryStorage';

let session;

afterEach(async () => {
  session?.close();
  await syncAlerts();
});

/** A phone made of in-memory ports, whose clock stands still until it is moved. */
export async function createPhone({
  now = NOW,
  zone = ZONE,
  records = undefined,
  region = {},
  ...ports
} = {}) {
  const setClock = (instant) => jest.spyOn(Date, 'now').mockReturnValue(instant);
  const files = ports.files ?? new MemoryFiles();
  const exchange = ports.exchange ?? new MemoryExchange(files);
  const phone = {
    region: {
      zone,
      clock24: true,
      decimalMark: '.',
      currencySymbol: '$',
      symbolAfter: false,
      weekStart: 1,
      ...region,
    },
    storage: new MemoryStorage(),
    scheduler: new MemoryScheduler(setClock),
    files,
    exchange,
    pickers: new MemoryPickers(exchange),
    folders: new MemoryFolders(files),
    cryptography: { ...nodeCryptography },
    keyStore: new MemoryKeyStore(),
    printer: new MemoryPrinter(files),
    screenLock: new MemoryLock(),
    datePicker: { openDialog: jest.fn() },
    sounds: { play: jest.fn(async () => undefined) },
    system: {
      readRegion: () => ({ ...phone.region }),
      useTextScale: () => 1,
      whenIdle: () => new Promise((resolve) => setTimeout(resolve, 0)),
      openSettings: jest.fn(),
      newId,
      tap: jest.fn(),
    },
    ...ports,

    /** A cold start of the stores, with no screens. Call it again to restart. */
    async launch() {
      session?.close();
      beginSession(phone);
      session = openSession();
      await session.ready;
      await syncAlerts();
    },
    /** The start that a button on an alert causes while the app is closed. */
    async startClosed() {
      session?.close();
      await syncAlerts();
      beginSession(phone);
      session = { close: phone.scheduler.onAction(handleAlertAnswer) };
    },
    /** The same, and then with as little read as can be. */
    async startUnread() {
      await phone.startClosed();
      await loadRecords(undefined, (_, part) => part === ONLY_PART);
    },
    setClock,
    /** Moves the clock on, and gives the alerts that rang on the way. */
    async advanceTo(local, action = undefined) {
      await syncAlerts();
      return phone.scheduler.advanceTo(toInstant(local, phone.region.zone), action);
    },
    /** The pending alerts, as "2027-01-08T17:00 Tablets". */
    async pendingAlerts() {
      await syncAlerts();
      return phone.scheduler.pending.map(
        ({ fireAt, payload }) => `${toLocalTime(fireAt, phone.region.zone)} ${payload.title}`,
      );
    },
    lastNotice: () => useNotices.getState().latest,
  };
  setClock(toInstant(now, zone));
  useNotices.setState({ latest: null });
  connectPorts(phone);
  if (records) await new RecordKeeper(phone.storage).save(records);
  return phone;
}

export async function launchPhone(options = {}) {
  const phone = await createPhone(options);
  await phone.launch();
  return phone;
}
