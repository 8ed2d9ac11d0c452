import { isAdjusted } from '../../analysis/lift-day';
import { median } from '../../arithmetic';
import { datesIn, daysBetween } from '../../calendar';
import { compact, lastOf } from '../../collections';
import { wasLockedOut } from '../../lockouts';
import { activeProgramOf, programOf, workoutIdOn } from '../../logbook/plan';
import { LONGEST_HARMLESS_GAP } from '../../logbook/sessions';
import { plannedDaysIn } from '../../program/schedule/streak';
import { wordRound } from '../../program/schedule/wording';
import type { ReportRow } from '../../schema/report';
import { formatTimeOff } from '../../wording/dates';
import { countOf, formatNumber } from '../../wording/numbers';
import { listOf } from '../../wording/text';
import { isOnPlan, type Study } from '../study';
import { wordDate } from '../wording';
import type { Finding } from './finding';

/** One session in four may go missing without being news. */
const FAIR_ATTENDANCE = 0.75;
/** Without a plan, a week a session short of the habit is ordinary. */
const FEWER_THAN_USUAL = 2;
/** Without a plan, this many sessions a week are enough, whatever the habit. */
const ENOUGH_A_WEEK = 3;
/** A shorter break is old news once the athlete has been back for longer than a harmless gap. */
const LONG_BREAK_DAYS = 28;

const workoutsDue = ({ logbook, span }: Study) =>
  datesIn(span)
    .filter((date) => !wasLockedOut(logbook, date))
    .flatMap((date) => workoutIdOn(logbook, date) ?? []);

/** Imported sessions were not trained under this app's schedule. */
function plannedSessions(study: Study) {
  if (!isOnPlan(study.sessions)) return 0;
  const due = workoutsDue(study).length;
  return study.period.kind === 'week'
    ? Math.min(due, plannedDaysIn(study.logbook, study.period))
    : due;
}

function usualSessions({ usualWeeks, weeks }: Study) {
  const weekly = median(usualWeeks.map((sessions) => sessions.length));
  return weekly && Math.round(weekly * weeks);
}

export const isShortOfSessions = (study: Study) =>
  study.sessions.length < (plannedSessions(study) || (usualSessions(study) ?? 0));

/** Where workouts go in order, a missed one only moves along. */
function leftOut(study: Study) {
  if (activeProgramOf(study.logbook, study.period.last).cadence !== 'weekdays') return false;
  const names = [...new Set(workoutsDue(study))]
    .filter((id) => !study.sessions.some(({ session }) => session.workoutId === id))
    .flatMap((id) => study.logbook.tables.workout.get(id)?.name ?? []);
  return names.length > 0 && `Left out: ${listOf(names)}`;
}

/** `5/3/1: Week 3 of 4`, as of the period's last session in a program of several weeks. */
export function programPlace({ logbook, sessions }: Study) {
  const round = lastOf(sessions.flatMap(({ session }) => session.round ?? []));
  const week = wordRound(logbook, round);
  return round && week && `${programOf(logbook, round.programId).name}: ${week}`;
}

export function attendanceRow(study: Study): ReportRow {
  const { sessions } = study;
  const [done, planned, usual] = [sessions.length, plannedSessions(study), usualSessions(study)];
  const count = countOf(done, 'session');
  const against = planned
    ? `, of ${planned} planned`
    : usual && usual !== done && `, usually ${usual}`;
  const early = sessions.filter(({ session }) => session.status === 'partial').length;
  const dates = [...new Set(sessions.map(({ session }) => session.date))];
  const { first } = study.span;
  const since = first > study.period.first ? ` from ${wordDate(first, study)}` : '';
  return {
    name: `${count}${against || ''}`,
    lines: compact([
      study.period.kind === 'week'
        ? listOf(dates.map((date) => wordDate(date, study)))
        : `${formatNumber(done / study.weeks, 1)} a week${since}`,
      early > 0 && `${early} ended early`,
      planned > done && leftOut(study),
    ]),
  };
}

export function absence(study: Study): Finding | undefined {
  const [done, planned, usual = 0] = [
    study.sessions.length,
    plannedSessions(study),
    usualSessions(study),
  ];
  const isShort = planned
    ? done < FAIR_ATTENDANCE * planned
    : done < Math.min(FAIR_ATTENDANCE * usual, ENOUGH_A_WEEK * study.weeks) &&
      usual - done >= FEWER_THAN_USUAL;
  if (!isShort) return undefined;
  const headline = planned
    ? `You missed ${countOf(planned - done, 'planned session')}`
    : 'You trained less than usual';
  return { kind: 'absence', headline, evidence: [attendanceRow(study)] };
}

export function comeback(study: Study): Finding | undefined {
  const dates = compact([study.sessionBefore, ...study.sessions]).map(
    ({ session }) => session.date,
  );
  const gaps = dates.slice(1).map((back, place) => ({ left: dates[place] ?? back, back }));
  const gap = lastOf(
    gaps.filter(({ left, back }) => daysBetween(left, back) > LONGEST_HARMLESS_GAP),
  );
  if (!gap) return undefined;
  const days = daysBetween(gap.left, gap.back);
  const isPast = daysBetween(gap.back, study.period.last) > LONGEST_HARMLESS_GAP;
  if (isPast && days < LONG_BREAK_DAYS) return undefined;
  return {
    kind: 'comeback',
    headline: `You are back after ${formatTimeOff(days)} off`,
    evidence: [
      {
        name: 'The break',
        lines: [`No session between ${wordDate(gap.left, study)} and ${wordDate(gap.back, study)}`],
      },
    ],
  };
}

/** The period ended in a break. */
export function lapse(study: Study): Finding | undefined {
  const last = lastOf(study.sessions)?.session.date;
  if (!last || daysBetween(last, study.period.last) <= LONGEST_HARMLESS_GAP) return undefined;
  return {
    kind: 'comeback',
    headline: `You logged no session after ${wordDate(last, study)}`,
    evidence: [attendanceRow(study)],
  };
}

export function deloaded(study: Study): Finding | undefined {
  const dates = study.sessions
    .filter(({ session }) => session.entries.some((entry) => isAdjusted(entry, 'deload')))
    .map(({ session }) => wordDate(session.date, study));
  if (2 * dates.length < study.sessions.length) return undefined;
  return {
    kind: 'deloaded',
    headline: 'You took a deload',
    evidence: [{ name: 'Deload', lines: [`Lighter by plan on ${listOf(dates)}`] }],
  };
}
