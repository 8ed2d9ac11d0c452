import { dayOf } from '@tracker/domain/analysis/lift-log';
import { isWithin } from '@tracker/domain/calendar';
import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { liftPage } from '@tracker/domain/coach/offers/lift-page';
import { wordStatus } from '@tracker/domain/coach/wording/advice';
import { wordingContextOf } from '@tracker/domain/coach/wording/phrases';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { gridOf, unitOf } from '@tracker/domain/logbook/settings';
import type { Written } from '@tracker/domain/reports/compose';
import type { Period } from '@tracker/domain/reports/periods';
import type { ReportAction, ReportLift, ReportRow } from '@tracker/domain/schema/report';

// It reads a finished report as an athlete would, against the stored sets, with none of the reports' code.

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const NUMBER = String.raw`\d[\d,]*(?:\.\d+)?`;
const RUN = new RegExp(String.raw`(${NUMBER}) (?:kg|lb) × (\d+(?:, \d+)*)(?![\d.]| [sm]\b)`, 'g');
const QUOTE = new RegExp(
  String.raw`(${NUMBER} (?:kg|lb) × .*?) on (\d+) (${MONTHS.join('|')})`,
  'g',
);
const KG_PER_LB = 0.45359237;

/** What a headline's words promise to find in the row of each lift that it names. */
const PROMISES: [headline: RegExp, evidence: RegExp][] = [
  [/stalled/, /Stalled.*short of the plan/],
  [/fell short/, /short of the plan/],
  [/set (a record|records)/, / on \d+ \w+, a record .*(up|down) \d/],
  [/rep record/, /most reps.*Before/],
  [/moved up/, /Before/],
  [/ready for more/, /untried/],
  [/plateau/, /(Plateau|No clear gain).* since/],
  [/(is|are) falling/, /down \d+%/],
  [/got easier|more effort/, /RPE/],
  [/ hurt on /, /having hurt/],
];

const numberIn = (text = '') => Number(text.replace(/,/g, ''));
const epley = ({ weight, reps }: { weight: number; reps: number }) => weight * (1 + reps / 30);

function setsOf(logbook: Logbook, exerciseId: string) {
  const perUnit = unitOf(logbook) === 'lb' ? KG_PER_LB : 1;
  return logbook.history.sessions.flatMap(({ session, performances }) =>
    performances
      .filter(({ entry }) => entry.exerciseId === exerciseId)
      .flatMap((performance) =>
        performance.sets
          .filter(({ validated, kind }) => validated && kind !== 'warmup')
          .map((set) => ({
            set,
            performance,
            date: session.date,
            weight: set.weightKg / perUnit,
            reps: set.reps,
          })),
      ),
  );
}

const setsIn = (text: string) =>
  [...text.matchAll(RUN)].flatMap(([, weight, reps = '']) =>
    reps.split(', ').map((each) => ({ weight: numberIn(weight), reps: Number(each) })),
  );

function misquoted(logbook: Logbook, { lines, exerciseId }: ReportRow) {
  const logged = exerciseId ? setsOf(logbook, exerciseId) : [];
  return lines.flatMap((line) =>
    [...line.matchAll(QUOTE)].flatMap(([quote, sets = '', day = '', month = '']) => {
      const date = `${String(MONTHS.indexOf(month) + 1).padStart(2, '0')}-${day.padStart(2, '0')}`;
      const left = logged.filter((each) => each.date.endsWith(date));
      const isThere = setsIn(sets).every(({ weight, reps }) => {
        const place = left.findIndex(
          (each) => each.reps === reps && Math.abs(each.weight - weight) < 0.011,
        );
        return place >= 0 && left.splice(place, 1);
      });
      return isThere ? [] : `Not in the log: ${exerciseId}, ${quote}`;
    }),
  );
}

function notTheBest(logbook: Logbook, period: Period, { lines, exerciseId }: ReportLift) {
  if (exerciseOf(logbook, exerciseId).loading !== 'external') return [];
  const [best, heaviest = best] = ['Best', 'Heaviest'].map(
    (name) => setsIn(lines.find((line) => line.startsWith(name)) ?? '')[0],
  );
  return setsOf(logbook, exerciseId)
    .filter(
      ({ date, reps, weight, set }) =>
        isWithin(date, period) && reps * weight > 0 && !set.seconds && !set.meters,
    )
    .filter(({ set, performance }) => !dayOf(logbook, performance)?.slips.includes(set))
    .filter(
      (each) =>
        !best ||
        !heaviest ||
        epley(each) > epley(best) + 0.05 ||
        each.weight > heaviest.weight + 0.05,
    )
    .map(
      ({ weight, reps, date }) =>
        `Better than the best: ${exerciseId}, ${weight} × ${reps} on ${date}`,
    );
}

function otherStatus(
  logbook: Logbook,
  { last }: Period,
  { lines: [status = ''], exerciseId }: ReportLift,
) {
  const onPages = [...logbook.tables.plannedExercise.values()]
    .filter((planned) => planned.exerciseId === exerciseId)
    .map((planned) =>
      wordStatus(
        liftPage(logbook, planned, last).advice.status,
        wordingContextOf(logbook, exerciseId, last),
      ),
    );
  return onPages.length === 0 || onPages.includes(status)
    ? []
    : `Not the lift page’s status: ${exerciseId}, ${status}`;
}

function withoutEvidence(logbook: Logbook, verdict: string, rows: readonly ReportRow[]) {
  const headlines = verdict
    .replace(/“.*?”/g, '')
    .split(/\. ?/)
    .filter((each) => !/main lift|^Body weight/.test(each));
  return headlines.flatMap((headline) => {
    const [, evidence] = PROMISES.find(([words]) => words.test(headline)) ?? [];
    const shown = rows.filter(
      ({ name, lines, exerciseId = '' }) =>
        headline.toLowerCase().includes(exerciseOf(logbook, exerciseId).name.toLowerCase()) &&
        evidence?.test([name, ...lines].join(' ')),
    );
    const needed = / (have|are) |records/.test(headline) ? 2 : 1;
    return evidence && shown.length < needed ? `No evidence for: ${headline}` : [];
  });
}

/** A round weight that the athlete has lifted on that exercise can be loaded, whatever the rack says. */
function unloadable(logbook: Logbook, { lines: [load = ''], aim }: ReportAction) {
  if (!aim) return [];
  const grid = gridOf(logbook, exerciseOf(logbook, aim.exerciseId));
  const wasLifted = (amount: number) =>
    Number.isInteger(20 * amount) &&
    setsOf(logbook, aim.exerciseId).some(({ weight }) => Math.abs(weight - amount) < 0.011);
  return [...load.matchAll(new RegExp(`(${NUMBER}) (kg|lb)`, 'g'))]
    .filter(
      ([, amount, unit]) =>
        !grid.holds(numberIn(amount) * (unit === 'lb' ? KG_PER_LB : 1)) &&
        !wasLifted(numberIn(amount)),
    )
    .map(([weight]) => `Cannot be loaded: ${aim.exerciseId}, ${weight}`);
}

/** What is wrong with a report that was written on the day after its period. */
export function faultsIn(logbook: Logbook, period: Period, { text, content }: Written): string[] {
  const sections = [...content.sections, ...(content.questions ?? [])];
  const lifts = sections.flatMap((section) => section.lifts ?? []);
  const mainLifts = content.sections.flatMap((section) => section.lifts ?? []);
  const rows = sections.flatMap((section) => section.rows ?? []);
  const sentences = content.verdict.split('. ');
  return [
    ...[...rows, ...lifts].flatMap((row) => (row.exerciseId ? misquoted(logbook, row) : [])),
    ...mainLifts.flatMap((lift) => notTheBest(logbook, period, lift)),
    ...lifts.flatMap((lift) => otherStatus(logbook, period, lift)),
    ...withoutEvidence(logbook, content.verdict, content.sections[0]?.rows ?? []),
    ...sections.flatMap(({ actions = [] }) => actions.flatMap((each) => unloadable(logbook, each))),
    ...(new Set(sentences).size < sentences.length ? [`Said twice: ${content.verdict}`] : []),
    ...(text.match(/.*(undefined|NaN|Infinity|false).*/g) ?? []).map((line) => `Broken: ${line}`),
  ];
}
