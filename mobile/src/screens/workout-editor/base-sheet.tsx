import { exerciseOf } from '@tracker/domain/catalog/lookup';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { sharersOf } from '@tracker/domain/logbook/plan';
import { unitOf } from '@tracker/domain/logbook/settings';
import { baseFields, baseForm } from '@tracker/domain/program/edit/target-forms';
import { baseNameOf } from '@tracker/domain/program/labels';
import { baseHistoryOf } from '@tracker/domain/program/training-max';
import type { PlannedExercise } from '@tracker/domain/schema/plan';
import { formatShortDate } from '@tracker/domain/wording/dates';
import { formatLoad } from '@tracker/domain/wording/loads';
import { countOf } from '@tracker/domain/wording/numbers';
import { FieldPair } from '@/components/forms/field-pair';
import { FormField, useZodForm } from '@/components/forms/form';
import { FormSheet } from '@/components/forms/form-sheet';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { Rows } from '@/components/layout/surface';
import { useToday } from '@/state/clock';
import { DECIMAL, NUMBER, ownStepField } from './fields';
import { useSaveTargets } from './save-targets';

interface BaseSheetProps {
  logbook: Logbook;
  planned: PlannedExercise;
  onClose: () => void;
}

/** The weight that an entry's sets hang on, and what it has been. */
export function BaseSheet({ logbook, planned, onClose }: BaseSheetProps) {
  const today = useToday();
  const unit = unitOf(logbook);
  const exercise = exerciseOf(logbook, planned.exerciseId);
  const form = useZodForm(baseForm(unit), baseFields(logbook, planned));
  const { control } = form;
  const saveTargets = useSaveTargets(logbook, planned);
  const save = form.handleSubmit((targets) => saveTargets(targets) && onClose());
  const history = baseHistoryOf(logbook, planned, today).reverse();
  const sharers = sharersOf(logbook, planned).length;

  return (
    <FormSheet
      title={exercise.name}
      submitLabel="Save"
      isDirty={form.formState.isDirty}
      onSubmit={save}
      onClose={onClose}
    >
      <FieldPair>
        <FormField
          {...DECIMAL}
          control={control}
          name="baseKg"
          label={baseNameOf(planned, exercise.loading)}
          suffix={unit}
          hint={sharers ? `Shared with ${countOf(sharers, 'other day')}` : undefined}
        />
        <FormField {...NUMBER} control={control} name="restSec" label="Rest" suffix="s" />
      </FieldPair>
      <FormField {...ownStepField(logbook, exercise)} control={control} name="stepKg" />
      {history.length > 1 && (
        <Section quiet title="History">
          <Rows>
            {history.map(({ date, baseKg }, place) => (
              <Row
                key={place}
                title={`From ${formatShortDate(date, today)}`}
                value={formatLoad(baseKg, unit, exercise.loading)}
              />
            ))}
          </Rows>
        </Section>
      )}
    </FormSheet>
  );
}
