import { router } from 'expo-router';
import { WEIGHT_LABELS } from '@tracker/domain/catalog/labels';
import { exerciseOf } from '@tracker/domain/catalog/lookup';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { unitOf } from '@tracker/domain/logbook/settings';
import { quickFields, quickForm } from '@tracker/domain/program/edit/target-forms';
import type { PlannedExercise } from '@tracker/domain/schema/plan';
import { FieldPair } from '@/components/forms/field-pair';
import { FormField, useZodForm } from '@/components/forms/form';
import { FormSheet } from '@/components/forms/form-sheet';
import { Row } from '@/components/layout/row';
import { AMOUNT_FIELDS, DECIMAL, NUMBER, ownStepField } from './fields';
import { useSaveTargets } from './save-targets';

interface TargetsSheetProps {
  logbook: Logbook;
  planned: PlannedExercise;
  onClose: () => void;
}

/** Straight sets in four fields. Anything more is a tap away. */
export function TargetsSheet({ logbook, planned, onClose }: TargetsSheetProps) {
  const unit = unitOf(logbook);
  const exercise = exerciseOf(logbook, planned.exerciseId);
  const { measure = 'reps' } = exercise;
  const form = useZodForm(quickForm(unit, measure), quickFields(logbook, planned));
  const { control } = form;
  const saveTargets = useSaveTargets(logbook, planned);
  const saveAnd = (next?: () => void) =>
    form.handleSubmit((targets) => {
      if (!saveTargets(targets)) return;
      onClose();
      next?.();
    });

  return (
    <FormSheet
      title={exercise.name}
      submitLabel="Save"
      isDirty={form.formState.isDirty}
      onSubmit={saveAnd()}
      onClose={onClose}
    >
      <FieldPair>
        <FormField {...NUMBER} control={control} name="sets" label="Sets" />
        <FormField {...AMOUNT_FIELDS[measure]} control={control} name="amount" />
      </FieldPair>
      <FieldPair>
        <FormField
          {...DECIMAL}
          control={control}
          name="baseKg"
          label={WEIGHT_LABELS[exercise.loading]}
          suffix={unit}
          hint={planned.estimated ? 'Estimated' : undefined}
        />
        <FormField {...NUMBER} control={control} name="restSec" label="Rest" suffix="s" />
      </FieldPair>
      <FieldPair>
        <FormField
          {...NUMBER}
          control={control}
          name="backoff"
          placeholder="Optional"
          label="Back-off"
          suffix="%"
          hint="Of the first set"
        />
        <FormField {...ownStepField(logbook, exercise)} control={control} name="stepKg" />
      </FieldPair>
      <Row
        chevron
        title="Set by set"
        subtitle="Percentages, efforts, weeks and progression"
        onPress={saveAnd(() => router.push(`/entry/${planned.id}`))}
      />
    </FormSheet>
  );
}
