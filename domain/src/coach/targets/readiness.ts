import { MAX_REST_SEC } from '../../schema/fields';
import type { Prescription } from '../../schema/plan';
import type { Readiness } from '../../schema/session';
import { easedForADay } from '../../prescription/difficulty';
import { atFaceValue, type LiftSetup } from '../../prescription/setup';

const KEEPS_PLAN_FROM = 12;
export const LOW_READINESS = 7;
const LOW_DAY = { mostSets: 2, extraRestSec: 30 };

/** From 3 to 15. */
export const readinessScore = ({ sleep, soreness, energy }: Readiness) =>
  sleep + energy + (6 - soreness);

export const percentOffFor = (score: number) =>
  score >= KEEPS_PLAN_FROM ? 0 : score > LOW_READINESS ? 10 : 20;

export function forReadiness(base: Prescription, score: number, setup: LiftSetup): Prescription {
  const lighter = easedForADay(base, percentOffFor(score), atFaceValue(setup));
  if (score >= KEEPS_PLAN_FROM) return base;
  if (score > LOW_READINESS) return { ...lighter, sets: Math.max(1, base.sets - 1) };
  return {
    ...lighter,
    sets: Math.min(LOW_DAY.mostSets, base.sets),
    restSec: Math.min(MAX_REST_SEC, base.restSec + LOW_DAY.extraRestSec),
  };
}
