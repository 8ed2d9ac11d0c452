import type { LocalDate } from '../../calendar';
import { isStraight, mapTargets } from '../../prescription/scheme';
import type { Unit } from '../../schema/athlete';
import { formatDate, formatShortDate } from '../../wording/dates';
import { countOf } from '../../wording/numbers';
import { formatSchemeLine } from '../../wording/schemes';
import { inSentence, listOf, sentenceCase } from '../../wording/text';
import type { Fatigue } from '../fatigue';
import type { DayTargets, Notice } from '../targets/day-targets';
import type { LiftTargets } from '../targets/lift-targets';
import { LOW_READINESS } from '../targets/readiness';

const MOST_GOALS_LISTED = 6;

/** `3 × 5`, or `8, 8, 7` where the goals differ. */
export function wordGoals({ sets, prescription }: LiftTargets, unit: Unit) {
  const goals = sets.map(({ goalReps }) => goalReps);
  const [least, most] = [Math.min(...goals), Math.max(...goals)];
  const isTarget = sets.every(({ goalReps, target }) => goalReps === target.reps);
  if (isTarget || least === most || goals.length > MOST_GOALS_LISTED) {
    const isRange = !isTarget && isStraight(prescription);
    const aimed = mapTargets(prescription, (target, index) => {
      const reps = goals[index] ?? target.reps;
      return { ...target, minReps: isRange ? least : reps, reps: isRange ? most : reps };
    });
    return formatSchemeLine(aimed, unit);
  }
  return goals.join(', ');
}

export function wordNotice({ kind, endsOn, exercises }: Notice, today: LocalDate) {
  const day = `${formatDate(endsOn, 'EEE')} ${formatShortDate(endsOn, today)}`;
  if (kind === 'deload') return endsOn === today ? 'Last day of the deload' : `Deload until ${day}`;
  const easing = exercises
    ? `Easing back into ${countOf(exercises, 'exercise')}`
    : 'Easing in after a break';
  return endsOn <= today ? `${easing}, for one session` : `${easing} until ${day}`;
}

export function wordReadiness({ score, percentOff, of }: NonNullable<DayTargets['readiness']>) {
  const effect =
    percentOff === 0
      ? 'the plan stands'
      : `−${percentOff}% ${of}, ${score > LOW_READINESS ? 'one set fewer than the plan' : 'at most 2 sets, 30 s more rest than the plan'}`;
  return `Score ${score} of 15: ${effect}`;
}

export function wordFatigue(fatigue: Fatigue) {
  if (fatigue.kind === 'readiness')
    return `Readiness was ${listOf(fatigue.scores.map(String))} of 15 within two weeks`;
  const names = listOf(fatigue.exercises.map(({ name }) => inSentence(name)));
  return sentenceCase(`${names} were ${fatigue.percentDown}% or more under usual, twice running`);
}
