import type { OnboardingAnswers } from '@tracker/domain/program/generate/onboarding';

/** A model athlete. Shares are of strength: 0.1 is 10%. */
export interface Lifter {
  answers: OnboardingAnswers;
  /** Gained in the first year. Later years gain less. */
  yearlyGain: number;
  /** The standard deviation of a lift's strength from day to day. */
  noise: number;
  /** The share of planned workouts that are trained. */
  attendance: number;
  /** The share of exercises for which reps left are given. */
  tellsEffort: number;
  yearlyWeightChangeKg: number;
  /** Days without training, counted from the start. */
  timeOff?: { from: number; days: number };
  dumbbellStepKg?: number;
  /** Turns the generated program's rep ranges into fixed reps, at their bottom. */
  hasFixedReps?: boolean;
}

const ANSWERS: OnboardingAnswers = {
  sex: 'male',
  birthYear: 1994,
  heightCm: 180,
  weightKg: 82,
  unit: 'kg',
  goal: 'strength',
  level: 'intermediate',
  equipment: ['gym'],
  daysPerWeek: 4,
  timeZone: 'UTC',
};

const STEADY: Lifter = {
  answers: ANSWERS,
  yearlyGain: 0.18,
  noise: 0.02,
  attendance: 0.95,
  tellsEffort: 0.04,
  yearlyWeightChangeKg: 2,
};

const like = (traits: Partial<Lifter>, answers: Partial<OnboardingAnswers> = {}): Lifter => ({
  ...STEADY,
  ...traits,
  answers: { ...ANSWERS, ...answers },
});

export const LIFTERS = {
  steady: like({ tellsEffort: 0.7 }),
  noisy: like({ noise: 0.04, yearlyGain: 0.12 }, { daysPerWeek: 3, unit: 'lb' }),
  slow: like({ yearlyGain: 0.05 }, { level: 'advanced' }),
  stuck: like({ yearlyGain: 0, yearlyWeightChangeKg: 0 }, { daysPerWeek: 3 }),
  deficit: like(
    { yearlyGain: -0.03, yearlyWeightChangeKg: -8 },
    { goal: 'fatLoss', sex: 'female', heightCm: 168, weightKg: 74 },
  ),
  returning: like({ yearlyGain: 0.12, timeOff: { from: 150, days: 49 } }),
  dumbbells: like(
    { yearlyGain: 0.15, dumbbellStepKg: 2.5 },
    { goal: 'hypertrophy', equipment: ['dumbbells'] },
  ),
  bodyweight: like({ yearlyGain: 0.15 }, { equipment: ['bodyweight'], daysPerWeek: 3 }),
  bodyweightFixed: like(
    { yearlyGain: 0.15, hasFixedReps: true },
    { equipment: ['bodyweight'], daysPerWeek: 3 },
  ),
} satisfies Record<string, Lifter>;
