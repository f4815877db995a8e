import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Ports } from '@/ports/ports';
import { createScheduler } from './alerts/scheduler';
import { datePicker } from './datePicker';
import { fileExchange } from './fileExchange';
import { files } from './files';
import { printer } from './printer';
import { screenLock } from './screenLock';
import { soundPlayer } from './soundPlayer';
import { system } from './system';

export const devicePorts: Ports = {
  storage: AsyncStorage,
  scheduler: createScheduler(),
  files,
  exchange: fileExchange,
  printer,
  datePicker,
  sounds: soundPlayer,
  screenLock,
  system,
};
