import type { LocalDate } from '@tracker/domain/calendar';
import { scheduleOn } from '@tracker/domain/logbook/plan';
import { displayOf } from '@tracker/domain/logbook/settings';
import { assignDay } from '@tracker/domain/program/edit/edit-workouts';
import { allSets } from '@tracker/domain/logbook/sets';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { removalOf, type Change } from '@tracker/domain/schema/records';
import type { Session, SetLog } from '@tracker/domain/schema/session';
import { deleteSession } from '@tracker/domain/session/ending';
import type { Dice } from './dice';
import type { Setting } from './ledger';

interface Editor {
  logbook: Logbook;
  dice: Dice;
  deviceId: string;
  /** The true time, in milliseconds. */
  at: number;
  today: LocalDate;
  newId(): string;
}

// Few ids, so that devices often write the same record.
const DATES = ['2027-01-04', '2027-01-05', '2027-02-01'];
const NAMES = ['a', 'b', 'c'];

function startSession({ deviceId, newId }: Editor, rows: number): [Session, ...SetLog[]] {
  const id = newId();
  const exerciseId = 'back-squat';
  return [
    {
      type: 'session',
      id,
      name: 'Legs',
      date: '2027-01-06',
      startedAt: 0,
      endedAt: null,
      status: 'active',
      countsTowardLimit: false,
      deviceId,
      entries: [{ key: 'e', exerciseId }],
    },
    ...Array.from({ length: rows }, (_, index): SetLog => ({
      type: 'set',
      id: `${id}/${index}`,
      entryKey: 'e',
      exerciseId,
      index,
      kind: 'work',
      reps: 5,
      weightKg: 100,
      restSec: 90,
      validated: false,
    })),
  ];
}

function editPlan({ dice }: Editor): Change[] {
  const id = dice.pick(NAMES);
  return [
    dice.chance(0.25) ? removalOf({ type: 'workout', id }) : { type: 'workout', id, name: id },
  ];
}

const weighIn = ({ dice }: Editor): Change[] => [
  { type: 'weighIn', id: dice.pick(DATES), weightKg: dice.between(60, 90) },
];

/** Starts, logs or finishes. Finishing also writes to other shards, as accepting an offer does. */
function train(editor: Editor): Change[] {
  const { logbook, dice, deviceId } = editor;
  const open = [...logbook.openSessions.values()].find(
    ({ session }) => session.deviceId === deviceId,
  );
  if (!open) return startSession(editor, dice.between(2, 5));
  const next = allSets(open).find(({ validated }) => !validated);
  if (next && dice.chance(0.7)) return [{ ...next, validated: true, validatedAt: editor.at }];
  return [
    { ...open.session, status: 'completed', endedAt: 1 },
    ...editPlan(editor),
    ...weighIn(editor),
  ];
}

/** Finishes a session that another device may still be training. */
function finishLeftover({ logbook, dice, deviceId }: Editor): Change[] {
  const others = [...logbook.openSessions.values()].filter(
    ({ session }) => session.deviceId !== deviceId,
  );
  return others.length ? [{ ...dice.pick(others).session, status: 'completed', endedAt: 1 }] : [];
}

function reviseHistory({ logbook, dice }: Editor): Change[] {
  if (!logbook.history.sessions.length) return [];
  const logged = dice.pick(logbook.history.sessions);
  if (dice.chance(0.5)) return deleteSession(logged);
  const set = allSets(logged).find(({ validated }) => validated);
  return set ? [{ ...set, reps: dice.between(1, 12) }] : [];
}

/** The write's number stands for the workout, and is looked for in the week that the athlete sees. */
function setWeekday({ logbook, dice, today }: Editor): Setting {
  const weekday = dice.between(0, 6);
  return {
    name: `weekday ${weekday}`,
    write: (number) => assignDay(logbook, today, weekday, String(number)),
    read: (own) => scheduleOn(own, '9999-12-31')[weekday] ?? undefined,
  };
}

function setDisplay({ logbook, dice }: Editor): Setting {
  const field = dice.pick(NAMES);
  return {
    name: `display ${field}`,
    write: (number) => [{ ...displayOf(logbook), [field]: number }],
    read: (own) => (displayOf(own) as Record<string, unknown>)[field],
  };
}

/** Too large for the journal, so it takes the other way to the disk. */
function importSession(editor: Editor): Change[] {
  const [session, ...sets] = startSession(editor, 310);
  return [{ ...session, status: 'completed' }, ...sets];
}

const OTHER_EDITS = [editPlan, weighIn, finishLeftover, reviseHistory, setWeekday, setDisplay];

export function randomEdit(editor: Editor) {
  const { dice } = editor;
  if (dice.chance(0.005)) return importSession(editor);
  return (dice.chance(0.45) ? train : dice.pick(OTHER_EDITS))(editor);
}
