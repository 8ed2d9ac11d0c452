import fc from 'fast-check';
import { expect, test } from 'vitest';
import { display, planned, profile } from '../../test/builders';
import { times, Trainee } from '../../test/trainee';
import { addDays, daysBetween } from '../calendar';
import { isHarderLoad } from '../loads/lift-load';
import { isSameWeight, toKg } from '../loads/units';
import { applyChanges, buildLogbook } from '../logbook/apply';
import { EMPTY_LOGBOOK } from '../logbook/logbook';
import { floorOf } from '../prescription/scheme';
import { setupOf } from '../prescription/setup';
import { isIntervention, offer as offerSchema } from '../schema/decision';
import { prescription } from '../schema/prescription';
import { agendaOf } from '../today/agenda';
import { previewOf } from '../today/preview';
import { adviceNow, waitingAdvice } from './offers/advice';
import { awaitsAnswer } from './offers/answers';
import { acceptOffer, startOwnDeload } from './offers/decide';
import { liftPage } from './offers/lift-page';
import { deloadAdvice } from './remedies/deload';
import { dayTargets } from './targets/day-targets';
import { wordNext, wordOutlook, wordStatus, wordWaiting } from './wording/advice';
import { explain } from './wording/lift-page';
import { offerDetail, offerLabel, wordOutcome } from './wording/offers';
import { wordPath } from './wording/path';
import { LINE_LENGTH, wordReason } from './wording/reasons';

const RUNS = { numRuns: Number(process.env.COACH_RUNS ?? 30) };
const often = <Value>(usual: Value, ...rare: Value[]) =>
  fc.oneof({ weight: 6, arbitrary: fc.constant(usual) }, fc.constantFrom(...rare));

const setups = fc.record({
  exerciseId: fc.constantFrom(
    'back-squat',
    'dumbbell-curl',
    'leg-press',
    'pull-up',
    'push-up',
    'assisted-pull-up',
  ),
  unit: fc.constantFrom('kg' as const, 'lb' as const),
  amount: fc.constantFrom(0, 7.5, 20, 41, 60, 100, 225, 497.5),
  sets: often(3, 1, 2, 5, 20),
  reps: fc.constantFrom(1, 5, 5, 8, 12, 15, 100),
  hasRange: fc.boolean(),
  backoffPercent: often<number | undefined>(undefined, 50, 90),
  ownStep: often<number | undefined>(undefined, 0, 2.5, 10),
  plates: often([25, 10, 5, 2.5, 1.25], [20], [10, 0.5]),
  estimated: often(false, true),
  goal: often<'strength' | 'fatLoss'>('strength', 'fatLoss'),
});

const steps = fc.record({
  days: often(7, 1, 3, 4, 20, 130),
  /** Over or under the target, in the first set and the later ones. */
  first: fc.constantFrom(0, 0, -1),
  later: often(-1, 0, 0, 0, 5, -100),
  /** A good spell, so that long runs of successes and of misses both occur. */
  isStrong: fc.boolean(),
  skips: often(0, 1),
  share: often(1, 0.9, 1.1),
  repsLeft: often<number | undefined>(undefined, 0, 4),
  isTired: often(false, true),
  answer: often('alternative', 'suggestion', 'decline', 'none'),
});

type ValueOf<Some> = Some extends fc.Arbitrary<infer Value> ? Value : never;
type Step = ValueOf<typeof steps>;

const careers = fc.record({
  setup: setups,
  steps: fc.array(steps, { minLength: 8, maxLength: 30, size: 'max' }),
  isStuck: fc.boolean(),
});

function signUp({
  exerciseId,
  unit,
  amount,
  ownStep,
  plates,
  goal,
  hasRange,
  ...plan
}: ValueOf<typeof setups>) {
  const minReps = hasRange ? Math.ceil(plan.reps * 0.6) : undefined;
  const stepKg = ownStep === undefined ? undefined : toKg(ownStep, unit);
  return new Trainee(
    [planned(exerciseId, { ...plan, minReps, weightKg: toKg(amount, unit) })],
    [
      profile({ goal }),
      display({ weightUnit: unit }),
      { type: 'rack', id: unit, bar: 20, plates },
      { type: 'exerciseSetting', id: exerciseId, stepKg },
    ],
  );
}

function train(athlete: Trainee, step: Step, isStuck: boolean) {
  const choices = step.isTired ? { readiness: { sleep: 1, soreness: 5, energy: 1 } } : {};
  const { sets } = athlete.wait(step.days).targets(choices);
  const offset = (index: number) => (index === 0 ? step.first : step.later);
  const reps = sets.map(({ target }, index) =>
    step.isStrong && !isStuck
      ? target.reps
      : Math.min(100, Math.max(0, floorOf(target) + offset(index))),
  );
  const kg = sets.map(({ weightKg }) => Math.min(500, weightKg * step.share));
  const done = reps.slice(0, Math.max(1, reps.length - step.skips));
  athlete.train({ reps: done, kg, repsLeft: step.repsLeft }, choices);
  return { missedKg: done.some((count) => count < floorOf(sets[0].target)) ? kg[0] : undefined };
}

function answer(athlete: Trainee, { answer: choice }: Step) {
  const { state, alternative, suggestion } = athlete.summary;
  const deload = deloadAdvice(athlete.logbook, athlete.today)?.offer;
  const offer = choice === 'suggestion' ? suggestion : (alternative ?? suggestion);
  for (const each of [awaitsAnswer(state) ? offer : undefined, deload]) {
    if (each && choice === 'decline') athlete.decline(each);
    else if (each && choice !== 'none') athlete.accept(each);
  }
}

type Check = (athlete: Trainee, session: ReturnType<typeof train>) => void;

/** Lives random careers, with `afterEach` before every Summary is answered. */
function forAllCareers(afterEach?: Check, atEnd?: (athlete: Trainee) => void) {
  fc.assert(
    fc.property(careers, (career) => {
      const athlete = signUp(career.setup);
      for (const step of career.steps) {
        const session = train(athlete, step, career.isStuck);
        afterEach?.(athlete, session);
        answer(athlete, step);
      }
      atEnd?.(athlete);
    }),
    RUNS,
  );
}

const offersOf = ({ summary }: Trainee) =>
  [summary.suggestion, summary.alternative].flatMap((offer) => offer ?? []);

test('every offer and target is within limits, and every alternative can be loaded', () => {
  forAllCareers((athlete) => {
    const { logbook, today, summary } = athlete;
    for (const offer of offersOf(athlete)) offerSchema.parse(offer);
    prescription.parse(summary.next);
    const { alternative } = summary;
    if (!alternative) return;
    const { grid } = setupOf(logbook, alternative.otherExerciseId ?? alternative.exerciseId, today);
    // The athlete's own weights are loadable by having been chosen.
    const own = athlete.changes.flatMap((change) => change.weightKg ?? change.baseKg ?? []);
    const { baseKg: weightKg } = alternative.next;
    expect(grid.holds(weightKg) || own.some((kg) => isSameWeight(kg, weightKg))).toBe(true);
  });
});

test('nothing heavier is offered after a miss', () => {
  forAllCareers((athlete, { missedKg }) => {
    if (missedKg === undefined) return;
    expect(athlete.summary.suggestion).toBeUndefined();
    for (const { plan, next, before } of offersOf(athlete))
      for (const { baseKg: weightKg } of [plan, next])
        expect(isHarderLoad(weightKg, before.baseKg, athlete.context.loading)).toBe(false);
  });
});

test('Today finds exactly the offers that wait', () => {
  const check = ({ logbook, planned: entry, today, advice }: Trainee) =>
    expect(waitingAdvice(logbook, entry, today)?.next).toEqual(
      advice.state === 'waiting' ? advice.next : undefined,
    );
  forAllCareers(check, check);
});

test('accepting twice equals accepting once', () => {
  forAllCareers((athlete) => {
    const { logbook, moment } = athlete;
    for (const offer of offersOf(athlete)) {
      const changes = acceptOffer(logbook, offer, moment);
      const once = applyChanges(logbook, changes);
      expect(changes).not.toEqual([]);
      expect(acceptOffer(once, offer, moment)).toEqual([]);
      expect(applyChanges(once, changes).tables.plannedExercise).toEqual(
        once.tables.plannedExercise,
      );
    }
  });
});

test('whatever is under way ends by itself, even if every set is missed', () => {
  forAllCareers(undefined, (athlete) => {
    for (let week = 0; week < 17; week++)
      athlete.wait(7).train(times(athlete.targets().sets.length, 0));
    expect(athlete.wait(7).targets()).toMatchObject({
      adjustments: [],
      exercise: { id: athlete.planned.exerciseId },
    });
  });
});

test('no intervention comes round again within twelve weeks, unless something changed', () => {
  forAllCareers(undefined, (athlete) => {
    for (let week = 0; week < 30; week++) {
      athlete.wait(7).train(times(athlete.targets().sets.length, 0));
      if (athlete.summary.alternative) athlete.accept();
    }
    const courses = athlete.page.past
      .filter(({ decision }) => decision.answer === 'accepted')
      .filter(({ decision }) => isIntervention(decision.offer.kind))
      .reverse();
    courses.forEach(({ decision }, place) => {
      const again = courses.findIndex(
        (later, at) => at > place && later.decision.offer.kind === decision.offer.kind,
      );
      const between = courses.slice(place, again);
      if (
        again < 0 ||
        between.some(({ outcome }) => ['layoff', 'planEdited', 'newBest'].includes(outcome))
      )
        return;
      const story = courses.map(
        (each) => `${each.decision.date} ${each.decision.offer.kind} ${each.outcome}`,
      );
      expect(
        daysBetween(decision.date, courses[again]?.decision.date ?? ''),
        story.join(', '),
      ).toBeGreaterThan(84);
    });
  });
});

test('the order in which records arrive does not matter', () => {
  forAllCareers(undefined, ({ changes, planned: entry, today, logbook }) => {
    const latest = [
      ...new Map(changes.map((change) => [`${change.type} ${change.id}`, change])).values(),
    ];
    const [shuffled = []] = fc.sample(fc.shuffledSubarray(latest, { minLength: latest.length }), 1);
    const batches = Array.from({ length: 5 }, (_, batch) =>
      shuffled.filter((__, place) => place % 5 === batch),
    );
    const verdict = (book: typeof logbook) => [
      adviceNow(book, entry, today),
      dayTargets(book, 'a', today, { coaching: true }),
    ];
    expect(verdict(batches.reduce(applyChanges, EMPTY_LOGBOOK))).toEqual(verdict(logbook));
    expect(verdict(buildLogbook(shuffled))).toEqual(verdict(logbook));
  });
});

test('every reason fits its line, and nothing is worded with a gap or a flourish', () => {
  forAllCareers((athlete) => {
    const { summary, page, context } = athlete;
    const lines = [summary.reason, summary.alternativeReason, athlete.targets().reason].flatMap(
      (reason) => (reason ? wordReason(reason, context) : []),
    );
    expect(lines.filter((line) => line.length > LINE_LENGTH)).toEqual([]);
    const texts = [
      ...lines,
      ...offersOf(athlete).flatMap((offer) => [
        offerLabel(offer, context),
        offerDetail(offer, context),
      ]),
      ...[
        wordNext(summary, context),
        wordOutlook(summary, context),
        wordWaiting(summary, context) ?? '',
      ],
      ...[wordStatus(summary.status, context), ...Object.values(explain(page, context))],
      ...wordPath(page, context).flatMap(Object.values),
      ...page.past.map((past) => wordOutcome(past, context)),
    ];
    expect(texts.filter((text) => /undefined|NaN|Infinity|[!·]/.test(text))).toEqual([]);
  });
});

test('the Summary, the lift page and Today name one next session, in a deload and after a break too', () => {
  fc.assert(
    fc.property(careers, (career) => {
      const athlete = signUp(career.setup);
      for (const step of career.steps) {
        train(athlete, step, career.isStuck);
        if (step.skips) athlete.commit(startOwnDeload(athlete.logbook, athlete.moment));
        const { suggestion, state, next: promised, reason } = athlete.summary;
        answer(athlete, step);
        const { logbook, planned: entry, today, summary } = athlete;
        const { shown } = agendaOf(logbook, today);
        const asked = (options = {}) =>
          previewOf(logbook, shown, today, { coaching: true, ...options }).day.exercises[0]
            .prescription;
        if (awaitsAnswer(summary.state)) continue;
        expect([summary.next, athlete.page.path[0].prescription]).toEqual([asked(), asked()]);
        const tookSuggestion =
          state === 'waiting' && summary.decision?.offer.kind === suggestion?.kind;
        if (
          tookSuggestion &&
          summary.state === 'accepted' &&
          reason.kind !== 'slip' &&
          !summary.isDeloadNext
        )
          expect(promised).toEqual(asked());

        const later = addDays(today, 21);
        const { date } = agendaOf(logbook, later, 'a').shown;
        for (const skipReturn of [false, true]) {
          const { path, advice } = liftPage(logbook, entry, later, { date, skipReturn });
          const [{ prescription }] = dayTargets(logbook, 'a', date, {
            coaching: true,
            skipReturn,
          }).exercises;
          if (!awaitsAnswer(advice.state)) expect(path[0].prescription).toEqual(prescription);
        }
      }
    }),
    RUNS,
  );
});
