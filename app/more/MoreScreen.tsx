import type { ReactNode } from 'react';
import { BillsMenuRow } from '@/app/bills/BillsMenuRow';
import { DocumentsMenuRow } from '@/app/documents/DocumentsMenuRow';
import { HealthMenuRow } from '@/app/health/HealthMenuRow';
import { NotesMenuRow } from '@/app/notes/NotesMenuRow';
import { RemindersMenuRow } from '@/app/reminders/RemindersMenuRow';
import { SettingsMenuRow } from '@/app/settings/SettingsMenuRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';

export function MoreScreen(): ReactNode {
  return (
    <Screen eyebrow="Everything stays on this phone" title="More">
      <ScrollArea anchor="bottom">
        <RemindersMenuRow />
        <HealthMenuRow />
        <BillsMenuRow />
        <NotesMenuRow />
        <DocumentsMenuRow />
        <SettingsMenuRow />
      </ScrollArea>
    </Screen>
  );
}
