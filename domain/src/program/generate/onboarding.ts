import type { Moment } from '../../calendar';
import { applyChanges } from '../../logbook/apply';
import type { Logbook } from '../../logbook/logbook';
import { displayOf } from '../../logbook/settings';
import type { Profile, Unit } from '../../schema/athlete';
import type { Change } from '../../schema/records';
import { generateProgram } from './generate';

export interface OnboardingAnswers extends Omit<Profile, 'type' | 'id' | 'createdAt'> {
  weightKg: number;
  unit: Unit;
}

const FIRST_PROGRAM_ID = 'first';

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
    ...generateProgram(applyChanges(logbook, basics), profile, date, FIRST_PROGRAM_ID),
  ];
}
