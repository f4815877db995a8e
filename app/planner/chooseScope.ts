import { chooseOption } from '@/components/ui/sheets/chooseOption';
import type { PlannerItem } from '@/rules/planner/schema';
import type { Scope } from '@/rules/planner/scope';

const LABELS: Record<Scope, string> = {
  one: 'This one',
  following: 'This and following',
  all: 'All',
};

/** Asks only where there is a choice. Gives undefined when the user cancels. */
export async function chooseScope(
  verb: 'Change' | 'Move' | 'Delete',
  item: PlannerItem,
  scopes: Scope[],
): Promise<Scope | undefined> {
  if (scopes.length === 1) return scopes[0];
  const options = scopes.map((value) => ({ value, label: LABELS[value] }));
  return chooseOption(`${verb} a repeating ${item.type}`, options);
}
