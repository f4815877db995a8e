import type { ReactNode } from 'react';

export function BackupNudge(): ReactNode {
  return null;
}
