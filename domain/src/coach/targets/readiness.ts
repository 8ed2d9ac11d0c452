import { easedForADay } from '../../prescription/adjust';
import { setCountOf, withRest, withSetCount } from '../../prescription/scheme';
import { atFaceValue, type LiftSetup } from '../../prescription/setup';
import type { Prescription } from '../../schema/prescription';
import type { Readiness } from '../../schema/session';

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
  if (score > LOW_READINESS) return withSetCount(lighter, setCountOf(base) - 1);
  const short = withSetCount(lighter, Math.min(LOW_DAY.mostSets, setCountOf(base)));
  return withRest(short, base.restSec + LOW_DAY.extraRestSec);
}
