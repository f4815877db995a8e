import {
  Bell,
  Calendar,
  CalendarClock,
  ClipboardList,
  FileClock,
  HexagonOutline,
  Receipt,
} from '@/components/icons/glyphs';
import type { Glyph } from '@/components/icons/Icon';
import { SWATCHES } from '@/constants/palettes';
import type { EntryKind } from '@/rules/agenda/entry';

export const KINDS: Record<EntryKind, { name: string; icon: Glyph; color: string }> = {
  task: { name: 'Task', icon: ClipboardList, color: SWATCHES.teal.light },
  event: { name: 'Event', icon: Calendar, color: SWATCHES.violet.light },
  appointment: { name: 'Appointment', icon: CalendarClock, color: SWATCHES.pink.light },
  habit: { name: 'Habit', icon: HexagonOutline, color: SWATCHES.green.light },
  reminder: { name: 'Reminder', icon: Bell, color: SWATCHES.orange.light },
  bill: { name: 'Bill', icon: Receipt, color: SWATCHES.gold.light },
  expiry: { name: 'Document', icon: FileClock, color: SWATCHES.gold.light },
};
