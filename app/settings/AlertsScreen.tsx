import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { PermissionBanner } from '@/app/alerts/PermissionBanner';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { BatteryLow, Bell, BellOff, CalendarClock, Moon } from '@/components/icons/glyphs';
import { BackButton } from '@/components/ui/Dock';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Statement } from '@/components/ui/Statement';
import { clockOf, dayOf } from '@/rules/time/localTime';
import { toLocalTime } from '@/rules/time/zones';
import { countOf } from '@/rules/words';
import { useAlertStatus } from '@/stores/alerts/status';
import { allowAlerts } from '@/stores/alerts/sync';
import { sendTestAlert } from '@/stores/alerts/testAlert';
import { useDayMoment } from '@/stores/clock';
import { SettingsLink } from './SettingsLink';
import { describePermission } from './wording';

function useScheduleSummary(): { title: string; text: string } {
  const format = useFormat();
  const { zone } = useDayMoment();
  const { permission, wanted, scheduledUntil, refused } = useAlertStatus();
  if (refused) {
    return { title: 'Some alerts are not scheduled', text: 'Today still shows all that is due.' };
  }
  if (wanted === 0) {
    return {
      title: 'No alerts are scheduled',
      text: 'Reminders, plans, habits and bills can each have one.',
    };
  }
  if (permission !== 'granted') {
    return {
      title: 'No alerts will ring',
      text: `${countOf(wanted, 'alert')} will be scheduled once notifications are allowed.`,
    };
  }
  if (scheduledUntil === null) {
    return {
      title: 'Every alert is scheduled',
      text: `${countOf(wanted, 'alert')} will ring, even if you do not open Daykeep.`,
    };
  }
  const until = toLocalTime(scheduledUntil, zone);
  return {
    title: `Alerts are scheduled until ${format.day(dayOf(until))}, ${format.clock(clockOf(until))}`,
    text: 'A phone holds only so many, so reminders come first and may reach further. Daykeep adds more whenever you open it or answer an alert. If they run out, it keeps asking you to open it.',
  };
}

export function AlertsScreen(): ReactNode {
  const permission = useAlertStatus((status) => status.permission);
  const allowed = permission === 'granted';
  return (
    <Screen
      eyebrow="Settings"
      title="Alerts"
      dock={
        <>
          <BackButton />
          <Button label="Send a test" variant="solid" grow onPress={sendTestAlert} />
        </>
      }
    >
      <ScrollArea>
        <PermissionBanner always />
        <SettingsLink
          icon={allowed ? Bell : BellOff}
          title="Notifications"
          detail={describePermission(permission)}
          detailTone={allowed ? 'good' : 'warning'}
          onPress={allowAlerts}
        />
        <Statement icon={CalendarClock} {...useScheduleSummary()} />
        <SectionTitle title="If an alert does not ring" />
        <Statement
          icon={Moon}
          title="Check silent mode"
          text="Alerts follow the phone’s volume, silent mode and Do Not Disturb. You can make Daykeep an exception to Do Not Disturb."
        />
        {Platform.OS === 'android' && (
          <Statement
            icon={BatteryLow}
            title="Check battery saving"
            text="Some phones hold back alerts to save power. Set Daykeep’s battery use to unrestricted."
          />
        )}
      </ScrollArea>
    </Screen>
  );
}
