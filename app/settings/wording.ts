import { DEFAULT_PALETTE, PALETTES } from '@/constants/palettes';
import type { AlertPermission } from '@/ports/notificationScheduler';
import type { Settings } from '@/rules/settings/schema';
import { joinDetails } from '@/rules/words';

const PERMISSION_TEXTS: Record<AlertPermission, string> = {
  granted: 'Allowed',
  denied: 'Turned off',
  undetermined: 'Not allowed yet',
};

export function describePermission(permission: AlertPermission | null): string {
  return permission ? PERMISSION_TEXTS[permission] : 'Checking…';
}

export function describeAppearance({ palette = DEFAULT_PALETTE, scheme }: Settings): string {
  return joinDetails(PALETTES[palette].name, scheme ?? 'light or dark with the phone');
}
