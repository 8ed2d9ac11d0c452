import { expect, it } from 'vitest';
import { display, planned } from '../../../test/builders';
import { Trainee } from '../../../test/trainee';
import { allSets } from '../../logbook/sets';
import { setOwnStep } from '../../program/edit/exercise-settings';
import { deleteSession } from '../ending';
import { editSet, removeSet } from '../sets/sets';
import { lateSetOf, logLateSet } from './amend';
import { keepStep, outdatedSteps, putStepRight, wordOutdatedStep } from './outdated-steps';

const stepped = (planKg = 115) =>
  new Trainee([planned('back-squat', { weightKg: planKg })]).train({ kg: 115 }).accept();
const stepsOf = ({ logbook, today }) => outdatedSteps(logbook, today);
const correct = (athlete, command) => athlete.commit(command(athlete.logbook.history.sessions[0]));
const all = (values) => (logged) => allSets(logged).flatMap((set) => editSet(set, values));
const first = (values) => (logged) => editSet(allSets(logged)[0], values);

it.each([
  ['115 was a planned 90', 90, all({ weightKg: 90 }), 'Use 92.5 kg', 92.5],
  ['a planned 115 was 90', 115, all({ weightKg: 90 }), 'Use 92.5 kg', 92.5],
  ['it was 120', 115, all({ weightKg: 120 }), 'Use 122.5 kg', 122.5],
  ['one set was 90', 115, first({ weightKg: 90 }), 'Back to 115 kg', 115],
  ['a set was missed', 115, first({ reps: 3 }), 'Back to 115 kg', 115],
  ['a set is deleted', 115, (logged) => removeSet(allSets(logged)[2]), 'Back to 115 kg', 115],
  [
    'an extra set stands where a planned one did',
    115,
    (logged) => [
      ...logLateSet(lateSetOf(logged.performances[0]).row, 1),
      ...removeSet(allSets(logged)[2]),
    ],
    'Back to 115 kg',
    115,
  ],
  ['the session is deleted', 110, deleteSession, 'Back to 110 kg', 110],
])('offers the right weight when %s', (_, planKg, command, accept, kg) => {
  const athlete = correct(stepped(planKg), command);
  const [step] = stepsOf(athlete);
  expect(wordOutdatedStep(step, athlete.context)).toMatchObject({
    accept,
    decline: 'Keep 117.5 kg',
  });
  athlete.commit(putStepRight(athlete.logbook, step, athlete.moment));
  expect([athlete.targets().sets[0].weightKg, stepsOf(athlete)]).toEqual([kg, []]);
});

it('checks an increase that release 1.0 accepted', () => {
  const athlete = stepped();
  const [{ grounds: _new, ...released }] = athlete.logbook.decisions.get(athlete.planned.id);
  expect(stepsOf(athlete.commit([released]))).toEqual([]);
  expect(stepsOf(correct(athlete, first({ reps: 3 })))).toHaveLength(1);
});

it('asks no more about a step that is kept, until the next correction', () => {
  const athlete = correct(stepped(), first({ reps: 4 }));
  athlete.commit(keepStep(athlete.logbook, stepsOf(athlete)[0]));
  expect([athlete.planned.baseKg, stepsOf(athlete)]).toEqual([117.5, []]);
  expect(stepsOf(correct(athlete, first({ reps: 1 })))).toHaveLength(1);
});

it.each([
  ['the correction earns it too', (athlete) => correct(athlete, first({ reps: 6 }))],
  ['the weight has been tried', (athlete) => correct(athlete.weekly({}), first({ reps: 3 }))],
  [
    'the plan was typed over',
    (athlete) => correct(athlete.edit({ weightKg: 100 }), first({ reps: 3 })),
  ],
  ['only the unit changed', (athlete) => athlete.commit([display({ weightUnit: 'lb' })])],
  [
    'only the step changed',
    (athlete) => athlete.commit(setOwnStep(athlete.logbook, 'back-squat', 5)),
  ],
])('says nothing when %s', (_, act) => {
  expect(stepsOf(act(stepped()))).toEqual([]);
});
