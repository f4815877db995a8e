import { chooseOption } from '@/components/ui/sheets/chooseOption';
import { type Opened, otherTicks, type Scope } from '@/rules/planner/scope';
import { currentRecords } from '@/stores/records';

/** "Stop" takes the repeat off the opened occurrence, which deletes the others in scope. */
type Verb = 'Change' | 'Move' | 'Stop' | 'Delete';

const LABELS: Record<Scope, string> = {
  one: 'This one',
  following: 'This and following',
  all: 'All',
};

const REMOVES: Partial<Record<Verb, Partial<Record<Scope, string>>>> = {
  Stop: {
    following: 'Keeps this one and removes the later ones',
    all: 'Keeps this one and removes all the others',
  },
  Delete: {
    following: 'Removes this one and the later ones',
    all: 'Removes this one and all the others',
  },
};

function describeRemoval(verb: Verb, opened: Opened, scope: Scope): string | undefined {
  const removal = REMOVES[verb]?.[scope];
  const ticks = removal ? otherTicks(currentRecords(), opened, scope) : 0;
  return ticks > 0 ? `${removal}, including ${ticks} that you ticked` : removal;
}

/** Asks only where there is a choice. Gives undefined when the user cancels. */
export async function chooseScope(
  verb: Verb,
  opened: Opened,
  scopes: Scope[],
): Promise<Scope | undefined> {
  if (scopes.length === 1) return scopes[0];
  const options = scopes.map((value) => ({
    value,
    label: LABELS[value],
    detail: describeRemoval(verb, opened, value),
  }));
  return chooseOption(`${verb} a repeating ${opened.item.type}`, options);
}
