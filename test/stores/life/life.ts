import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import fc from 'fast-check';
import { agendaBetween } from '@/rules/agenda/agenda';
import { addDays, later } from '@/rules/time/days';
import { resyncAlerts, syncAlerts } from '@/stores/alerts/sync';
import { currentMoment } from '@/stores/clock';
import { useNotices } from '@/stores/notices';
import { currentRecords } from '@/stores/records';
import { catchUp } from '@/stores/session';
import { faultyPorts } from '../../support/faultyPhone';
import { createPhone } from '../../support/phone';
import { sometimesUnread } from './actions';
import { factsOf, rowsByName, when } from './view';

export const LONG_LIVES = Number(process.env.LONG_LIVES ?? 0);

/** Six days before Berlin's clocks go forward. */
const BIRTH = '2027-03-22T07:50';
const [MAX_STEPS, MAX_DAYS] = LONG_LIVES ? [400, 250] : [90, 45];
/** Wide enough for every repeat that has an end. */
const SEEN = { from: addDays(BIRTH, -60), to: addDays(BIRTH, MAX_DAYS + 130) };

function filesIn(folder) {
  const paths = readdirSync(join(__dirname, folder)).map((file) => join(__dirname, folder, file));
  return Object.fromEntries(
    paths.sort().map((path) => [parse(path).name, jest.requireActual(path)]),
  );
}

export const SUBJECTS = filesIn('subjects');
const EVENTS = Object.values(filesIn('events'));
const CHECKS = Object.values(filesIn('checks')).flatMap(({ checks }) => Object.entries(checks));

/**
 * An action is `{ weight, choices, plan }`. `plan(life, chosen)` gives a step, or nothing
 * when it does not apply. `choices` holds arbitraries, or is a function that is given `anyChange`.
 */
function anyOf(actions, anyChange) {
  return fc.oneof(
    ...actions.map(({ weight = 1, choices = {}, plan }) => ({
      weight,
      arbitrary: fc
        .record(typeof choices === 'function' ? choices(anyChange) : choices)
        .map((chosen) => (life) => plan(life, chosen)),
    })),
  );
}

const toCommand = (plan) => ({
  check: () => true,
  async run(life) {
    for (let step = plan(life); step; step = step.next?.(life)) await life.take(step);
  },
});

export function anyLife(subjects) {
  const actionsOf = (files) => files.flatMap(({ actions }) => Object.values(actions));
  const nothing = { plan: () => undefined };
  const anyChange = (suits = () => true) => anyOf([nothing, ...actionsOf(subjects).filter(suits)]);
  const changes = actionsOf(subjects).map((action) => ({
    ...action,
    plan: (life, chosen) => sometimesUnread(action.plan(life, chosen), life),
  }));
  return fc.tuple(
    fc.tuple(...subjects.map((subject) => anyOf(actionsOf([subject]).slice(0, 1)).map(toCommand))),
    fc.commands([anyOf([...changes, ...actionsOf(EVENTS)], anyChange).map(toCommand)], {
      maxCommands: MAX_STEPS,
      size: 'max',
    }),
  );
}

export class Life {
  lastDay = addDays(BIRTH, MAX_DAYS);
  /** The steps so far, each with the views `before` and `after` it and the `notice` that it left. */
  past = [];
  /** What the user knows of each thing and no screen shows. Entries are replaced, never changed. */
  memory = {};
  /** The latest time that the clock has rightly shown, which is ahead of it after a flight west. */
  reached = BIRTH;
  names = 0;

  async live([openings, commands]) {
    this.phone = await createPhone({ now: BIRTH, ...faultyPorts() });
    this.phone.scheduler.capacity = 200;
    await this.phone.launch();
    this.view = this.look();
    await fc.asyncModelRun(() => ({ model: this, real: this.phone }), [...openings, ...commands]);
  }

  /** Everything that the user can see. A thing is known by the first word of its title. */
  look() {
    const [records, now] = [currentRecords(), currentMoment()];
    const rows = rowsByName(agendaBetween(records, SEEN.from, SEEN.to, now));
    const things = Object.values(SUBJECTS).flatMap(({ look }) =>
      look({ records, now, rows, seen: SEEN, phone: this.phone }),
    );
    return {
      records,
      now,
      seen: SEEN,
      things,
      of: (name) => things.find((thing) => thing.name === name),
      facts: factsOf(things),
      pending: [...this.phone.scheduler.pending],
      memory: { ...this.memory },
    };
  }

  all(kind) {
    return this.view.things
      .filter((thing) => thing.kind === kind)
      .sort((a, b) => a.name.localeCompare(b.name));
  }

  newName(word) {
    return `${word}${++this.names}`;
  }

  remember(name, known) {
    this.memory[name] = { ...this.memory[name], ...known };
  }

  /** Sets the clock and brings the app to the front. Gives the alerts that rang on the way. */
  async openAt(instant) {
    const rung = await this.phone.scheduler.advanceTo(instant);
    await catchUp();
    return rung;
  }

  /** Every storage and file step after the first few fails, until `run` and the alerts are done. */
  async withFailingDisk(goodSteps, run) {
    this.phone.steps.spoil(goodSteps, 'stops the app');
    const result = await run();
    await syncAlerts();
    this.phone.steps.plan = undefined;
    return result;
  }

  async restart() {
    this.phone.endProcess();
    useNotices.setState({ latest: null });
    await this.phone.launch();
  }

  /** Kills the app, does `run` with next to nothing read, and opens the app, which changes no alert. */
  async withRecordsUnread(run) {
    const alerts = () =>
      this.phone.scheduler.pending
        .filter(({ payload }) => payload.occurrence)
        .map((alert) => JSON.stringify(alert))
        .sort();
    this.phone.endProcess();
    await this.phone.startUnread();
    const result = await run();
    await resyncAlerts();
    const armed = alerts();
    await this.restart();
    expect(alerts()).toEqual(armed);
    return result;
  }

  /** The view that `run` would lead to. The phone is then put back as it was, and restarted. */
  async imagine(run) {
    const { storage, files, scheduler } = this.phone;
    const [disk, contents] = [new Map(storage.disk), new Map(files.contents)];
    const alerts = { pending: [...scheduler.pending], shown: [...scheduler.shown] };
    await run();
    await syncAlerts();
    const view = this.look();
    await scheduler.advanceTo(this.view.now.instant);
    storage.disk = disk;
    files.contents = contents;
    Object.assign(scheduler, alerts);
    await this.restart();
    return view;
  }

  /**
   * A step has `says` for the story, `about` with the names of the things that it may change, and
   * `run`. It may have `promises` of its own, which are called as checks are, what the user
   * `remembers` of it, and a plan for the `next` step. Its other fields tell particular checks what to allow.
   */
  async take(planned) {
    const step = { about: [], ...planned, before: this.view };
    const lastNotice = this.phone.lastNotice();
    this.past.push(step);
    await this.hold('the step succeeds', async () => {
      if ((await step.run(step, this)) === false) throw new Error(this.phone.lastNotice()?.text);
    });
    await syncAlerts();
    // The mocked clock would otherwise keep every call of a long life.
    jest.clearAllMocks();
    if (!step.failed && step.remembers) this.remember(step.about[0], step.remembers);
    step.after = this.view = this.look();
    this.reached = later(this.reached, this.view.now.local);
    step.notice = this.phone.lastNotice() === lastNotice ? null : this.phone.lastNotice();
    const own = step.failed ? [] : Object.entries(step.promises ?? {});
    for (const [promise, check] of [...own, ...CHECKS])
      await this.hold(promise, () => check(step, this));
  }

  async hold(promise, check) {
    try {
      await check();
    } catch (error) {
      const story = this.past.map(({ before, says }) => `${when(before.now.local)}  ${says}`);
      error.message = [...story, '', `Broken: ${promise}`, error.message].join('\n');
      throw error;
    }
  }
}
