import type { SizeCheck } from '@/ports/fileExchange';
import type { FileSource, Pickers } from '@/ports/pickers';
import type { MemoryExchange } from './memoryExchange';

/** Picks all that waits in the exchange. */
export class MemoryPickers implements Pickers {
  hasCamera = true;
  cameraAllowed = true;
  private exchange: MemoryExchange;

  constructor(exchange: MemoryExchange) {
    this.exchange = exchange;
  }

  async askForCamera() {
    return this.cameraAllowed;
  }

  pickFrom(_source: FileSource, checkSize: SizeCheck) {
    const picks = [...this.exchange.toPick].map(async () => (await this.exchange.pick(checkSize))!);
    return Promise.allSettled(picks);
  }
}
