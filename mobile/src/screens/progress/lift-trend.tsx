import { WEIGHT_LABELS } from '@tracker/domain/catalog/labels';
import { lastOf } from '@tracker/domain/collections';
import { curveOf, measureFor, MEASURES } from '@tracker/domain/history/curve';
import { fromKg } from '@tracker/domain/loads/units';
import type { History } from '@tracker/domain/logbook/logbook';
import type { Unit } from '@tracker/domain/schema/athlete';
import type { Exercise } from '@tracker/domain/schema/exercise';
import { estimateName } from '@tracker/domain/wording/records';
import { useMemo } from 'react';
import { Trend } from './trend';

/** A lift's curve, by the measure that suits the way it was last trained. */
export function LiftTrend({
  history,
  exercise,
  unit,
}: {
  history: History;
  exercise: Exercise;
  unit: Unit;
}) {
  const curve = useMemo(() => curveOf(history, exercise), [history, exercise]);
  const latest = lastOf(curve);
  if (!latest) return null;

  const measure = measureFor(latest.bests);
  // Assistance is drawn below zero, so that needing less is a rising line.
  const sign = exercise.loading === 'assisted' ? -1 : 1;
  const readings = curve.flatMap(({ date, bests }) => {
    const figure = MEASURES[measure](bests);
    if (figure === undefined) return [];
    const value = measure === 'reps' ? figure : sign * fromKg(figure, unit);
    const estimate = measure === 'oneRepMax' && bests.strongest;
    return [
      {
        date,
        value,
        ...(estimate && { name: estimateName(estimate), second: fromKg(bests.top.weightKg, unit) }),
      },
    ];
  });
  const names = {
    oneRepMax: 'Estimated 1RM',
    load: sign < 0 ? 'Assisted load' : WEIGHT_LABELS[exercise.loading],
    reps: 'Most reps',
  };

  return (
    <Trend
      name={names[measure]}
      secondName="Top weight"
      unit={measure === 'reps' ? 'reps' : unit}
      readings={readings}
      isUpBetter
    />
  );
}
