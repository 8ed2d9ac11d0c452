import { useWatch } from 'react-hook-form';
import { lineFields, lineForm, LOAD_CHOICES } from '@tracker/domain/program/edit/target-forms';
import type { Measure } from '@tracker/domain/schema/exercise';
import type { Scheme, SetGroup } from '@tracker/domain/schema/prescription';
import { optionsOf } from '@/components/controls/options';
import { FieldPair } from '@/components/forms/field-pair';
import { FormChips, FormField, useZodForm } from '@/components/forms/form';
import { FormSheet } from '@/components/forms/form-sheet';
import { useUnit } from '@/state/logbook';
import { AMOUNT_FIELDS, DECIMAL, NUMBER } from './fields';

const LOADS = optionsOf(LOAD_CHOICES, {
  own: 'The weight',
  base: '% of max',
  topSet: '% of top set',
  effort: 'By effort',
  fixed: 'Fixed',
});

interface LineSheetProps {
  title: string;
  /** What the fields start as. */
  group: SetGroup;
  measure: Measure;
  /** How many sets the line may have. */
  room: number;
  onSave: (lines: Scheme) => void;
  onClose: () => void;
}

export function LineSheet({ title, group, measure, room, onSave, onClose }: LineSheetProps) {
  const unit = useUnit();
  const form = useZodForm(lineForm(unit, measure, room), lineFields(group, unit));
  const { control } = form;
  const load = useWatch({ control, name: 'of' });
  const save = form.handleSubmit((lines) => {
    onClose();
    onSave(lines);
  });

  return (
    <FormSheet
      title={title}
      submitLabel="Save"
      isDirty={form.formState.isDirty}
      onSubmit={save}
      onClose={onClose}
    >
      <FieldPair>
        <FormField {...NUMBER} control={control} name="sets" label="Sets" />
        <FormField {...AMOUNT_FIELDS[measure]} control={control} name="amount" />
      </FieldPair>
      <FormChips control={control} name="of" label="Load" options={LOADS} />
      {(load === 'base' || load === 'topSet') && (
        <FormField {...DECIMAL} control={control} name="percent" label="Percentage" suffix="%" />
      )}
      {load === 'fixed' && (
        <FormField {...DECIMAL} control={control} name="weight" label="Weight" suffix={unit} />
      )}
      <FieldPair>
        <FormField
          {...DECIMAL}
          control={control}
          name="rpe"
          label="RPE"
          placeholder={load === 'effort' ? undefined : 'Optional'}
        />
        <FormField
          {...NUMBER}
          control={control}
          name="restSec"
          label="Own rest"
          suffix="s"
          placeholder="Optional"
        />
      </FieldPair>
    </FormSheet>
  );
}
