import type { Ports } from '@/ports/ports';

let connected: Ports | undefined;

export function connectPorts(given: Ports): void {
  connected = given;
}

export function ports(): Ports {
  if (!connected) throw new Error('The entry point has not handed in its ports.');
  return connected;
}
