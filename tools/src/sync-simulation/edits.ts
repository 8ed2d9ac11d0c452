import { allSets } from '@tracker/domain/logbook/sets';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { removalOf, type Change } from '@tracker/domain/schema/records';
import type { Session, SetLog } from '@tracker/domain/schema/session';
import type { Dice } from './dice';

interface Editor {
  logbook: Logbook;
  dice: Dice;
  deviceId: string;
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
  if (next && dice.chance(0.7)) return [{ ...next, validated: true }];
  return [
    { ...open.session, status: 'completed', endedAt: 1 },
    ...editPlan(editor),
    ...weighIn(editor),
  ];
}

function reviseHistory({ logbook, dice }: Editor): Change[] {
  if (!logbook.history.sessions.length) return [];
  const logged = dice.pick(logbook.history.sessions);
  const sets = allSets(logged).slice(0, 5);
  if (dice.chance(0.3)) return [logged.session, ...sets].map(removalOf);
  return sets.slice(0, 1).map((set) => ({ ...set, reps: dice.between(1, 12) }));
}

/** Too large for the journal, so it takes the other way to the disk. */
function importSession(editor: Editor): Change[] {
  const [session, ...sets] = startSession(editor, 310);
  return [{ ...session, status: 'completed' }, ...sets];
}

export function randomEdit(editor: Editor) {
  if (editor.dice.chance(0.005)) return importSession(editor);
  return editor.dice.pick([train, train, train, editPlan, weighIn, reviseHistory])(editor);
}
