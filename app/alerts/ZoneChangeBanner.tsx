import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { Plane, X } from '@/components/icons/glyphs';
import { Banner } from '@/components/ui/Banner';
import { groupBy } from '@/rules/groupBy';
import { countOf, joinDetails } from '@/rules/words';
import { dismissPassedOverAlerts, usePassedOverAlerts } from '@/stores/alerts/zone';

/** Names the times that a flight east jumped over, until they are dealt with or it is dismissed. */
export function ZoneChangeBanner(): ReactNode {
  const format = useFormat();
  const alerts = usePassedOverAlerts();
  if (alerts.length === 0) return null;
  const lines = [...groupBy(alerts, ({ time }) => time)].map(([time, due]) =>
    joinDetails(format.time(time), due.length === 1 ? due[0]!.title : countOf(due.length, 'alert')),
  );
  const which = alerts.length === 1 ? 'this alert' : 'these alerts';
  return (
    <Banner
      icon={Plane}
      text={[`Your time zone changed, so ${which} did not ring:`, ...lines].join('\n')}
    >
      <Button
        label="Dismiss the time zone notice"
        icon={X}
        iconOnly
        small
        onPress={dismissPassedOverAlerts}
      />
    </Banner>
  );
}
