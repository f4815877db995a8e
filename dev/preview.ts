import type { ComponentType } from 'react';
import { App } from '@/app/App';
import { cryptography } from '@/device/cryptography';
import { soundPlayer } from '@/device/soundPlayer';
import { beginSession } from '@/stores/session';
import { connectControls } from './controls';
import { ignoreClicksAfterDrags, selectOnlyInFields } from './page';
import { datePicker } from './standIns/datePicker';
import { fileExchange, folders } from './standIns/fileExchange';
import { files } from './standIns/files';
import { pickers } from './standIns/pickers';
import { printer } from './standIns/printer';
import { createScheduler } from './standIns/scheduler';
import { screenLock } from './standIns/screenLock';
import { keyStore, storage } from './standIns/storage';
import { system } from './standIns/system';

export function startPreview(): ComponentType {
  beginSession({
    storage,
    scheduler: createScheduler(soundPlayer),
    files,
    exchange: fileExchange,
    folders,
    cryptography,
    keyStore,
    pickers,
    printer,
    datePicker,
    sounds: soundPlayer,
    screenLock,
    system,
  });
  connectControls();
  ignoreClicksAfterDrags();
  selectOnlyInFields();
  return App;
}
