import type { LocalDate } from '../calendar';
import { compact } from '../collections';
import type { Logbook } from '../logbook/logbook';
import type { Goal } from '../schema/athlete';
import type { ReportAction, ReportSection } from '../schema/report';
import { countOf } from '../wording/numbers';
import { adviceFor } from './advice';
import {
  absence,
  attendanceRow,
  comeback,
  deloaded,
  lapse,
  programPlace,
} from './findings/attendance';
import { bodyRows, weightOffGoal } from './findings/body';
import { byPriorityIn, type Finding } from './findings/finding';
import { followUpRows } from './findings/follow-up';
import { goalsOf } from './findings/goals';
import { liftFindings, mainLiftRow } from './findings/lifts';
import { noteFindings } from './findings/notes';
import { programVerdict } from './findings/program';
import { tested } from './findings/test-day';
import { imbalance, isWorthListing, lowVolume, muscleSetsOf, skipped } from './findings/volume';
import { notesIn, type Readings } from './notes';
import { periodBefore, reportIdOf, type Period } from './periods';
import { questionsOf } from './questions';
import { studyOf } from './study';

/** All that a report could say, before an editor has chosen. */
export interface ReportDraft {
  period: Period;
  goal: Goal;
  place?: string;
  /** A month's answer to whether the program works, where the lifts give one. */
  programVerdict?: string;
  /** For a period in which nothing stood out. */
  plainVerdict: string;
  lastVerdict?: string;
  /** The most pressing first. */
  findings: readonly Finding[];
  /** These come first, whatever the edit. */
  fixedActions: readonly ReportAction[];
  /** The coach's valid actions, the most pressing first. */
  actions: readonly ReportAction[];
  sections: readonly ReportSection[];
  questions: ReportSection[];
}

/** The facts of a period and the coach's advice as of `today`. Nothing for a period without a session. */
export function draftReport(
  logbook: Logbook,
  period: Period,
  today: LocalDate,
  readings?: Readings,
): ReportDraft | undefined {
  const study = studyOf(logbook, period);
  if (!study) return undefined;
  const { goal, sessions } = study;
  const muscles = muscleSetsOf(study);
  const stop = lapse(study);
  const gap = stop ? undefined : imbalance(study, muscles);
  const { fatigue, ...advice } = adviceFor(study, today, readings, gap);
  const attendance = absence(study);
  const timeOff = stop ?? comeback(study);
  const body = bodyRows(study);
  const goals = goalsOf(study);
  return {
    period,
    goal,
    place: programPlace(study),
    programVerdict: period.kind === 'month' && !timeOff ? programVerdict(study) : undefined,
    plainVerdict: sessions.length
      ? `A steady ${period.kind}, with ${countOf(sessions.length, 'session')}`
      : 'No set was logged',
    lastVerdict: logbook.tables.report.get(reportIdOf(periodBefore(period)))?.content?.verdict,
    findings: compact([
      ...noteFindings(study, notesIn(logbook, period, readings)),
      goals.reached,
      ...liftFindings(study, goals.reached),
      fatigue,
      // Fewer sessions and fewer sets follow from a break, a test or a deload, and are no news beside it.
      timeOff ?? tested(study) ?? deloaded(study) ?? attendance ?? lowVolume(study, muscles),
      gap,
      skipped(study),
      weightOffGoal(study),
    ]).sort(byPriorityIn(period.kind)),
    ...advice,
    sections: [
      { heading: 'What came of the advice', rows: followUpRows(study) },
      { heading: 'Goals', rows: goals.open },
      { heading: 'Main lifts', lifts: study.mainLifts.map((lift) => mainLiftRow(study, lift)) },
      {
        heading: 'Other workouts',
        rows: study.otherLeaders.map((lift) => mainLiftRow(study, lift)),
      },
      {
        heading: 'Days trained',
        rows: [attendanceRow(study)],
        daysTrained: [...new Set(sessions.map(({ session }) => session.date))],
      },
      { heading: 'Sets a week', muscles: muscles.filter((each) => isWorthListing(study, each)) },
      { heading: 'Weight and food', ...body },
    ],
    questions: questionsOf(study, muscles),
  };
}
