import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Ports } from '@/ports/ports';
import { createScheduler } from './alerts/scheduler';
import { cryptography } from './cryptography';
import { datePicker } from './datePicker';
import { fileExchange } from './fileExchange';
import { files } from './files';
import { folders } from './folders';
import { keyStore } from './keyStore';
import { pickers } from './pickers';
import { printer } from './printer';
import { screenLock } from './screenLock';
import { soundPlayer } from './soundPlayer';
import { system } from './system';

export const devicePorts: Ports = {
  storage: AsyncStorage,
  scheduler: createScheduler(),
  files,
  exchange: fileExchange,
  folders: Platform.OS === 'android' ? folders : undefined,
  cryptography,
  keyStore,
  pickers,
  printer,
  datePicker,
  sounds: soundPlayer,
  screenLock,
  system,
};
