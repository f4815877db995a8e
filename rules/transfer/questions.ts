import type { VitalType } from '@/rules/health/units';

type MoneyTopic = 'expenses' | 'moneyIn' | 'fees' | 'logged' | 'currency' | 'numbers';
export type Topic = MoneyTopic | VitalType | 'values' | 'person' | 'dates' | 'times' | 'deleted';

/** Something about a file that can be read in more than one way. */
export interface Question<Value extends string = string> {
  /** Its answer is kept under this. */
  topic: Topic;
  text: string;
  /** `detail` and `spentMinor` show what an answer would give. */
  options: { value: Value; label: string; detail?: string; spentMinor?: number }[];
}

export type Answers = Partial<Record<Topic, string>>;

export interface Settled extends Question {
  answer: string;
}

/** Stops an importer until the user has answered. */
export class OpenQuestion extends Error {
  constructor(readonly question: Question) {
    super(question.text);
  }
}

/** Answers an importer's questions, and notes each answer so that the user can change it. */
export class Interview {
  readonly settled = new Map<Topic, Settled>();

  constructor(private readonly answers: Answers) {}

  /** The user's answer comes before what is `evident` from the file. */
  settle<Value extends string>(question: Question<Value>, evident?: Value): Value {
    const given = question.options.find(({ value }) => value === this.answers[question.topic]);
    const answer = given?.value ?? evident;
    if (answer === undefined) throw new OpenQuestion(question);
    this.settled.set(question.topic, { ...question, answer });
    return answer;
  }
}
