import { WEIGHT_LABELS } from '@tracker/domain/catalog/labels';
import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { defaultStep } from '@tracker/domain/loads/loadable';
import { fromKg } from '@tracker/domain/loads/units';
import { applyChanges } from '@tracker/domain/logbook/apply';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { ownStepKgOf, rackOf, unitOf } from '@tracker/domain/logbook/settings';
import { setCountOf, targetAt, topTargetOf } from '@tracker/domain/prescription/scheme';
import { editPlannedExercise } from '@tracker/domain/program/edit/edit-exercises';
import { setOwnStep } from '@tracker/domain/program/edit/exercise-settings';
import { targetsForm } from '@tracker/domain/program/edit/forms';
import type { PlannedExercise } from '@tracker/domain/schema/plan';
import { FieldPair } from '@/components/forms/field-pair';
import { FormField, useZodForm } from '@/components/forms/form';
import { FormSheet } from '@/components/forms/form-sheet';
import { useCommit } from '@/state/commit';

interface TargetsSheetProps {
  logbook: Logbook;
  planned: PlannedExercise;
  onClose: () => void;
}

const textOf = (value: number | undefined) => value?.toString() ?? '';

export function TargetsSheet({ logbook, planned, onClose }: TargetsSheetProps) {
  const commit = useCommit();
  const unit = unitOf(logbook);
  const exercise = exerciseOf(logbook, planned.exerciseId);
  const ownStepKg = ownStepKgOf(logbook, exercise.id);
  const [top, later] = [topTargetOf(planned), targetAt(planned, 1).load];
  const form = useZodForm(targetsForm(unit), {
    sets: textOf(setCountOf(planned)),
    reps: textOf(top.reps),
    weightKg: textOf(fromKg(planned.baseKg, unit)),
    restSec: textOf(planned.restSec),
    minReps: textOf(top.minReps),
    backoffPercent: textOf(later?.of === 'topSet' ? later.percent : undefined),
    stepKg: textOf(ownStepKg && fromKg(ownStepKg, unit)),
  });
  const save = form.handleSubmit(({ stepKg, ...targets }) => {
    const edits = editPlannedExercise(logbook, planned, targets);
    const step = setOwnStep(applyChanges(logbook, edits), exercise.id, stepKg);
    if (commit([...edits, ...step])) onClose();
  });

  const field = { control: form.control, selectTextOnFocus: true, inputMode: 'numeric' } as const;
  return (
    <FormSheet
      title={exercise.name}
      submitLabel="Save"
      isDirty={form.formState.isDirty}
      onSubmit={save}
      onClose={onClose}
    >
      <FieldPair>
        <FormField {...field} name="sets" label="Sets" />
        <FormField {...field} name="reps" label="Reps" />
      </FieldPair>
      <FieldPair>
        <FormField
          {...field}
          name="weightKg"
          label={WEIGHT_LABELS[exercise.loading]}
          suffix={unit}
          inputMode="decimal"
          hint={planned.estimated ? 'Estimated' : undefined}
        />
        <FormField {...field} name="restSec" label="Rest" suffix="s" />
      </FieldPair>

      <FieldPair>
        <FormField
          {...field}
          name="minReps"
          placeholder="Optional"
          label="Range from"
          hint="Fewer reps are a miss"
        />
        <FormField
          {...field}
          name="backoffPercent"
          placeholder="Optional"
          label="Back-off"
          suffix="%"
          hint="Of the first set"
        />
      </FieldPair>
      <FormField
        {...field}
        name="stepKg"
        placeholder="Optional"
        label="Own step"
        suffix={unit}
        inputMode="decimal"
        hint={`Usually ${defaultStep(exercise, rackOf(logbook))} ${unit}. With 0 it progresses by reps.`}
      />
    </FormSheet>
  );
}
