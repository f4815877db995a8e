import type { ChangeContext, Records } from '@/rules/records/records';
import { type Steps, within } from '@/rules/steps';
import { guessLayout, type Layout, layoutProblem } from '@/rules/transfer/csv/columns';
import { planExpenses } from '@/rules/transfer/csv/expenses/plan';
import { SheetReader } from '@/rules/transfer/csv/reader';
import { planVitals } from '@/rules/transfer/csv/vitals/plan';
import { planCalendarImport } from '@/rules/transfer/ics/import';
import { planLoopImport } from '@/rules/transfer/loop/plan';
import type { ImportPlan } from './importPlan';
import { type Answers, Interview, OpenQuestion, type Question, type Settled } from './questions';
import type { Source } from './source';
import { figuresOf, type PlanFigures } from './summary';

/** What the user has said about a file. */
export interface Corrections {
  layout?: Layout;
  answers: Answers;
}

/** What comes next for a file: choosing its columns, a question, or the preview. */
export type Review = { settled: Settled[] } & (
  | { next: 'columns' }
  | { next: 'question'; question: Question }
  | { next: 'preview'; plan: ImportPlan; figures: PlanFigures }
);

export function* reviewSource(
  source: Source,
  { layout, answers }: Corrections,
  records: Records,
  context: ChangeContext,
): Steps<Review> {
  const interview = new Interview(answers);

  function importer(): Steps<ImportPlan> | undefined {
    const { now } = context;
    if (source.format === 'calendar')
      return planCalendarImport(source.texts, records, context, interview);
    if (source.format === 'loop') return planLoopImport(source.habits, interview, records, now);
    const chosen = layout ?? guessLayout(source.sheet);
    if (layoutProblem(chosen)) return undefined;
    const planTable = chosen.kind === 'expenses' ? planExpenses : planVitals;
    return planTable(new SheetReader(source.sheet, chosen, interview), records, now);
  }

  yield;
  try {
    const steps = importer();
    if (!steps) return { next: 'columns', settled: [] };
    const plan = yield* steps;
    const figures = yield* within(1, 1, figuresOf(plan.rows));
    return { next: 'preview', plan, figures, settled: [...interview.settled.values()] };
  } catch (error) {
    if (!(error instanceof OpenQuestion)) throw error;
    return { next: 'question', question: error.question, settled: [...interview.settled.values()] };
  }
}
