import type { Cryptography, KeyStore } from './cryptography';
import type { DatePicker } from './datePicker';
import type { FileExchange, Folders } from './fileExchange';
import type { Files } from './files';
import type { KeyValueStorage } from './keyValueStorage';
import type { NotificationScheduler } from './notificationScheduler';
import type { Pickers } from './pickers';
import type { Printer } from './printer';
import type { ScreenLock } from './screenLock';
import type { SoundPlayer } from './soundPlayer';
import type { System } from './system';

/** Everything that an entry point hands to the app. */
export interface Ports {
  storage: KeyValueStorage;
  scheduler: NotificationScheduler;
  files: Files;
  exchange: FileExchange;
  /** Only where a picked folder stays usable. */
  folders?: Folders;
  cryptography: Cryptography;
  keyStore: KeyStore;
  pickers: Pickers;
  printer: Printer;
  datePicker: DatePicker;
  sounds: SoundPlayer;
  screenLock: ScreenLock;
  system: System;
}
