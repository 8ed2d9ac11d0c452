import fc from 'fast-check';
import { expect, test } from 'vitest';
import { customExercise } from '../schema/exercise';
import { CATALOG } from './exercises';
import { guessExercise } from './guess';
import { matchExercise } from './match';

test('every name and alias leads back to its own entry', () => {
  const strays = CATALOG.flatMap(({ id, name, aliases }) =>
    [name, ...aliases].filter((text) => matchExercise(text)?.id !== id),
  );
  expect(strays).toEqual([]);
});

test.each([
  ['Bench Press (Barbell)', 'bench-press'],
  ['Flat Barbell Bench Press', 'bench-press'],
  ['Bench Press (Dumbbell)', 'dumbbell-bench-press'],
  ['Bench Press (Smith Machine)', 'smith-bench-press'],
  ['Bench Press - Close Grip (Barbell)', 'close-grip-bench-press'],
  ['Incline Chest Press (Machine)', 'incline-machine-press'],
  ['  DB  flyes ', 'dumbbell-fly'],
  ['Pull Up (Weighted)', 'pull-up'],
  ['Pull Up (Assisted)', 'assisted-pull-up'],
  ['Lat Pulldown - Wide Grip (Cable)', 'wide-grip-pulldown'],
  ['Seated Cable Row - V Grip (Cable)', 'seated-cable-row'],
  ['Triceps Pushdown (Cable - Straight Bar)', 'triceps-pushdown'],
  ['Rear Delt Reverse Fly (Machine)', 'reverse-pec-deck'],
  ['Seated Bicep Curls (Dumbbell)', 'dumbbell-curl'],
  ['Seated Calf Raise (Plate Loaded)', 'seated-calf-raise'],
  ['Deadlift (Trap bar)', 'trap-bar-deadlift'],
  ['Press de Banca (Mancuerna)', 'dumbbell-bench-press'],
  ['Soulevé de Terre (Barre)', 'deadlift'],
  ['Shoulder Press (Machine Plates)', 'plate-loaded-shoulder-press'],
  ['Hammer Strength Row', 'machine-row'],
  ['Push Up - Close Grip', 'close-grip-push-up'],
  ['Lat Pulldown (Custom)', 'lat-pulldown'],
  ['Supino (Halter)', 'dumbbell-bench-press'],
  ['Rope Hammer Curl', 'cable-hammer-curl'],
  ['Incline Hammer Strength Chest Press', 'incline-machine-press'],
  ['Barfiks (Ağırlıklı)', 'pull-up'],
  ['Bench Press (Bar)', 'bench-press'],
  ['Puxada Alta na Polia (Máquina)', 'lat-pulldown'],
  ['Supino Inclinado no Smith (Máquina)', 'incline-smith-press'],
  ['Remadas Dobradas (Barra)', 'barbell-row'],
  ['Rowing Penché (Haltère)', 'bent-over-dumbbell-row'],
  ['Haussement d’Épaules (Barre)', 'barbell-shrug'],
  ['Liegendes Beinbeugen (Maschine)', 'lying-leg-curl'],
  ['Trizepsdrücken mit dem Seil', 'rope-pushdown'],
  ['Panca Piana - Presa Stretta (Bilanciere)', 'close-grip-bench-press'],
  ['Stacco da Terra Rumeno (Manubri)', 'dumbbell-romanian-deadlift'],
  ['Rowing (Machine)', 'rowing-machine'],
  ['Running (Treadmill)', 'treadmill'],
  ['Farmers Walk', 'farmers-walk'],
])('%s is %s', (name, id) => expect(matchExercise(name)?.id).toBe(id));

test.each([
  'Shoulder Press',
  'Leg Curl',
  'Standing Dumbbell Fly',
  'Seated Barbell Row',
  'Chest Fly',
  'Squat (Halter)',
  'Ayakta Calf Raise (Halter)',
  'Seated Dip',
  'Seated Calf Raise (Dumbbell)',
  'Squat (Band)',
  'Pull Up (Band)',
  'Bench Press with chains',
  'Single Arm Bench Press (Dumbbell)',
  'Barbell',
  '深蹲',
  '',
])('"%s" is left alone, being ambiguous or another lift', (name) =>
  expect(matchExercise(name)).toBeUndefined(),
);

test.each([
  ['Kneeling Row (Cable)', { muscle: 'back', equipment: 'cable', loading: 'external' }],
  ['Clap Push Ups', { muscle: 'chest', equipment: 'bodyweight', loading: 'bodyweight' }],
  ['Pistol Squat (Assisted)', { muscle: 'quads', equipment: 'machine', loading: 'assisted' }],
  ['Banded leg curl', { muscle: 'hamstrings', equipment: 'band', loading: 'external' }],
  ['Thing', { muscle: 'other', equipment: 'other', loading: 'external' }],
])('guesses what %s is', (name, guess) => expect(guessExercise(name)).toEqual(guess));

test('any text gives a guess that can be stored', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      customExercise.parse({ type: 'exercise', id: 'x', name: 'x', ...guessExercise(text) });
    }),
  );
});
