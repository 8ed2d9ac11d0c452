import { isMiss } from '../../analysis/judged-day';
import { dayOf } from '../../analysis/lift-log';
import { exerciseOf } from '../../catalog/lookup';
import { wordingContextOf } from '../../coach/wording/phrases';
import { compact, groupBy } from '../../collections';
import { liftedIn } from '../../logbook/sets';
import type { ReportRow } from '../../schema/report';
import { countOf } from '../../wording/numbers';
import type { Note } from '../notes';
import type { Study } from '../study';
import { nameOf, wordDate, wordDay } from '../wording';
import type { Finding } from './finding';

// A note's topic sets its place in the report and is never printed, since a reader can mistake it.

const MOST_QUOTED = { pain: 12, other: 2 };
const HEADLINE_LENGTH = 48;

const quoted = (text: string) => `“${text.replace(/[“”]/g, '"')}”`;

function opening(text: string) {
  const letters = [...text];
  if (letters.length <= HEADLINE_LENGTH) return text.replace(/\.$/, '');
  return `${letters.slice(0, HEADLINE_LENGTH).join('').replace(/ \S*$/, '')}…`;
}

/** The note's own exercise. For a session's, the first that fell short, or else the first. */
function dayBeside({ logbook }: Study, { logged, performance }: Note) {
  const days = compact(
    (performance ? [performance] : liftedIn(logged)).map((each) => dayOf(logbook, each)),
  );
  return days.find(isMiss) ?? days[0];
}

function rowOf(study: Study, [note, ...earlier]: [Note, ...Note[]]): ReportRow {
  const { logbook, period } = study;
  const day = dayBeside(study, note);
  const exerciseId = (day?.performance ?? note.performance)?.entry.exerciseId;
  const { name, date } = note.logged.session;
  const numbers =
    day && exerciseId
      ? wordDay(day, wordingContextOf(logbook, exerciseId, period.last))
      : `No set on ${wordDate(date, study)}`;
  return {
    name: note.text ? quoted(note.text) : 'Marked as having hurt',
    lines: compact([
      !note.performance && day && `Noted on ${name}`,
      `${exerciseId ? exerciseOf(logbook, exerciseId).name : name}: ${numbers}`,
      note.text !== '' && !!note.performance?.entry.hurt && 'Marked as having hurt',
      earlier.length > 0 && `Also in ${countOf(earlier.length, 'earlier session')}`,
    ]),
    exerciseId,
  };
}

function headlineOf(study: Study, { text, performance, logged }: Note) {
  const exercise = performance && exerciseOf(study.logbook, performance.entry.exerciseId);
  const day = wordDate(logged.session.date, study);
  if (exercise && performance.entry.hurt) return `${exercise.name} hurt on ${day}`;
  return `You noted ${quoted(opening(text))} on ${exercise ? nameOf(exercise) : day}`;
}

/** One for each topic. What the rules found comes before a model's guesses, which cannot crowd it out. */
export const noteFindings = (study: Study, notes: readonly Note[]): Finding[] =>
  [...groupBy(notes, ({ topic }) => topic)].flatMap(([kind, all]) => {
    const own = [...all].sort((a, b) => Number(a.isGuess) - Number(b.isGuess));
    if (kind === 'none' || !own[0]) return [];
    const alike = groupBy(
      own,
      ({ text, performance }) => `${performance?.entry.exerciseId} ${text}`,
    );
    const groups = [...alike.values()] as [Note, ...Note[]][];
    const shown = groups.slice(0, MOST_QUOTED[kind === 'pain' ? kind : 'other']);
    const more = kind === 'pain' &&
      groups.length > shown.length && {
        name: countOf(groups.length - shown.length, 'more note'),
        lines: ['In History'],
      };
    return {
      kind,
      headline: headlineOf(study, own[0]),
      evidence: compact([...shown.map((group) => rowOf(study, group)), more]),
    };
  });
