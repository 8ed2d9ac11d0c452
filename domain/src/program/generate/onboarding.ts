import type { Moment } from '../../calendar';
import { applyChanges } from '../../logbook/apply';
import type { Logbook } from '../../logbook/logbook';
import { displayOf } from '../../logbook/settings';
import { FACILITIES, type Profile, type Unit } from '../../schema/athlete';
import { asStarter } from '../../schema/edits';
import type { Change } from '../../schema/records';
import { generateProgram } from './generate';

export interface OnboardingAnswers extends Omit<Profile, 'type' | 'id' | 'createdAt'> {
  weightKg: number;
  unit: Unit;
}

/** The same answers build the same program once. Other answers build another, and the two never mix. */
function firstProgramIdOf({ daysPerWeek, goal, level, equipment }: Profile) {
  const facilities = FACILITIES.filter((facility) => equipment.includes(facility));
  return `first-${daysPerWeek}${[goal, level, ...facilities].map((word) => word[0]).join('')}`;
}

/** Everything that a new account starts with. Nutrition goals follow from it. */
export function completeOnboarding(
  logbook: Logbook,
  { weightKg, unit, ...answers }: OnboardingAnswers,
  { at, date }: Moment,
): Change[] {
  const basics: Change[] = [
    { ...displayOf(logbook), weightUnit: unit },
    { type: 'weighIn', id: date, weightKg },
  ];
  const profile: Profile = { type: 'profile', id: 'profile', ...answers, createdAt: at };
  return [
    ...basics,
    ...generateProgram(applyChanges(logbook, basics), profile, date, firstProgramIdOf(profile)),
  ].map(asStarter);
}
