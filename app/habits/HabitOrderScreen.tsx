import { type ReactNode, useState } from 'react';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { BackButton } from '@/components/ui/Dock';
import { List } from '@/components/ui/lists/List';
import { MoveButtons } from '@/components/ui/MoveButtons';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { activeHabits } from '@/rules/habits/order';
import { moveHabit } from '@/stores/habits';
import { useAllRecords } from '@/stores/records';
import { ColorMark } from './ColorMark';

export function HabitOrderScreen(): ReactNode {
  const habits = activeHabits(useAllRecords());
  const [movedId, setMovedId] = useState<string>();
  const place = habits.findIndex(({ id }) => id === movedId);
  useAnnouncement(habits[place] && `${habits[place].name}, ${place + 1} of ${habits.length}`);

  function move(id: string, step: -1 | 1): void {
    void moveHabit(id, step).then(() => setMovedId(id));
  }

  return (
    <Screen eyebrow="Habits" title="Reorder" dock={<BackButton />}>
      <List
        data={habits}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, name, color }, index }) => (
          <Row
            title={name}
            startIcon={<ColorMark color={color} />}
            actions={
              <MoveButtons
                name={name}
                first={index === 0}
                last={index === habits.length - 1}
                onMove={(step) => move(id, step)}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
