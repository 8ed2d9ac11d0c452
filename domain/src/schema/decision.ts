import { z } from 'zod';
import { childId, id, instant, localDate, targetReps } from './fields';
import { prescription } from './prescription';
import { round } from './program';

/** Offers that leave the plan alone, and run and end by their own terms. */
export const INTERVENTIONS = ['moreSets', 'rebuild', 'extraVolume', 'variation'] as const;

/** Remedies that change the plan for good, and are then given time to show a best. */
export const REARRANGEMENTS = ['fewerSets', 'secondDay', 'firstPlace'] as const;

const LIFT_OFFER_KINDS = [
  'increase',
  'moreReps',
  'nearestLoadable',
  'twoSteps',
  'stay',
  'buildReps',
  'harder',
  'calibrate',
  'stepBack',
  'addSets',
  'moreRest',
  'keepRest',
  'nextStage',
  'restart',
  'lowerBase',
  'weeklySets',
  'fitMax',
  ...INTERVENTIONS,
  ...REARRANGEMENTS,
] as const;

const source = z.object({ type: z.enum(['session', 'report']), id });

/** It holds targets and not steps, so that applying it twice is applying it once. */
const liftOffer = z.object({
  kind: z.enum(LIFT_OFFER_KINDS),
  source,
  plannedId: id,
  exerciseId: id,
  /** The week of the program whose sets `before` and `plan` hold. */
  week: round.shape.week.optional(),
  /** The plan entry that it was made for. */
  before: prescription,
  /** The plan entry once it is accepted. */
  plan: prescription,
  /** The next session's targets once it is accepted. */
  next: prescription,
  /** The exercise that takes over: for good if harder, for a time if a variation. */
  otherExerciseId: id.optional(),
  /** The reps to work up to at the same load. */
  aimReps: targetReps.optional(),
  /** The plan entry that a second day adds. */
  added: prescription.extend({ id, workoutId: id }).optional(),
  /** The place, from 0, that the lift leaves for first place, and that Undo returns it to. */
  fromPlace: z.int().min(0).optional(),
});

const deloadOffer = z.object({ kind: z.literal('deload'), source });

export const offer = z.discriminatedUnion('kind', [liftOffer, deloadOffer]);

/** The athlete's answer to an offer. Its id is `planned exercise/session or report`. */
export const decision = z.object({
  type: z.literal('decision'),
  id: childId,
  date: localDate,
  decidedAt: instant,
  answer: z.enum(['accepted', 'declined']),
  offer,
  /** A digest of the sets on which it was accepted. */
  grounds: id.optional(),
  /** The plan's weight was an estimate, which Undo makes it again. */
  wasEstimated: z.boolean().optional(),
});

type InterventionKind = (typeof INTERVENTIONS)[number];
export type LiftOffer = z.infer<typeof liftOffer>;
export type DeloadOffer = z.infer<typeof deloadOffer>;
export type Offer = z.infer<typeof offer>;
export type Decision = z.infer<typeof decision>;
export type LiftDecision = Decision & { offer: LiftOffer };

export const isIntervention = (kind: Offer['kind']): kind is InterventionKind =>
  INTERVENTIONS.some((each) => each === kind);
