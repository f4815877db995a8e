import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/components/common/Button';
import { BellOff } from '@/components/icons/glyphs';
import { Banner } from '@/components/ui/Banner';
import { useAlertStatus } from '@/stores/alerts/status';
import { allowAlerts, syncAlerts } from '@/stores/alerts/sync';

/** Says why alerts will not ring. `always` shows a denial even while nothing is due to alert. */
export function PermissionBanner({ always }: { always?: boolean }): ReactNode {
  const { permission, isWanted, refused, switchedOff } = useAlertStatus(
    useShallow(({ wanted, scheduledUntil, ...status }) => ({ ...status, isWanted: wanted > 0 })),
  );
  if (permission === 'denied' && (always || isWanted)) {
    return (
      <Banner icon={BellOff} text="Notifications are off. Reminders are saved, but will not ring.">
        <Button label="Open Settings" small onPress={allowAlerts} />
      </Banner>
    );
  }
  if (permission === 'undetermined' && isWanted) {
    return (
      <Banner icon={BellOff} text="Daykeep needs your permission before it can alert you.">
        <Button label="Allow alerts" small onPress={allowAlerts} />
      </Banner>
    );
  }
  if (switchedOff) {
    return (
      <Banner
        icon={BellOff}
        text="One of Daykeep’s notification categories is off, so some alerts will not ring."
      >
        <Button label="Open Settings" small onPress={allowAlerts} />
      </Banner>
    );
  }
  return (
    refused && (
      <Banner
        icon={BellOff}
        tone="bad"
        text="The phone did not accept every alert, so some may not ring."
      >
        <Button label="Try again" small onPress={syncAlerts} />
      </Banner>
    )
  );
}
