import { Controller, useWatch } from 'react-hook-form';
import { rackOf } from '@tracker/domain/logbook/settings';
import { setRack } from '@tracker/domain/program/edit/exercise-settings';
import { rackForm } from '@tracker/domain/program/edit/forms';
import type { Unit } from '@tracker/domain/schema/athlete';
import { FormField, FormMultiChips, useZodForm } from '@/components/forms/form';
import { useLogbook } from '@/state/logbook';
import { FormPage } from './form-page';
import { OwnBars } from './own-bars';
import { PlatePairs } from './plate-pairs';

const PLATE_SIZES: Record<Unit, number[]> = {
  kg: [25, 20, 15, 10, 5, 2.5, 2, 1.5, 1.25, 1, 0.5, 0.25],
  lb: [55, 45, 35, 25, 15, 10, 5, 2.5, 1.25, 1, 0.5],
};

export function PlatesScreen() {
  const logbook = useLogbook();
  const rack = rackOf(logbook);
  const unit = rack.id;
  const form = useZodForm(rackForm, {
    bar: String(rack.bar),
    plates: rack.plates,
    pairs: rack.pairs,
    dumbbellStep: String(rack.dumbbellStep ?? ''),
  });
  const plates = useWatch({ control: form.control, name: 'plates' });
  const sizes = [...new Set([...PLATE_SIZES[unit], ...rack.plates])].sort((a, b) => b - a);
  return (
    <FormPage
      title="Bar and plates"
      fact="Targets use only what you can load"
      form={form}
      toChanges={(values) => setRack(logbook, { ...rack, ...values })}
    >
      <FormField control={form.control} name="bar" label="Bar" suffix={unit} inputMode="decimal" />
      <FormMultiChips
        control={form.control}
        name="plates"
        label={`Plates, in ${unit}`}
        options={sizes.map((value) => ({
          value,
          label: String(value),
          spoken: `${value} ${unit}`,
        }))}
      />
      <Controller
        control={form.control}
        name="pairs"
        render={({ field: { value = {}, onChange } }) => (
          <PlatePairs {...{ plates, unit, value, onChange }} />
        )}
      />
      <OwnBars logbook={logbook} />
      <FormField
        control={form.control}
        name="dumbbellStep"
        placeholder="Optional"
        label="Dumbbell step"
        suffix={unit}
        inputMode="decimal"
        hint="From one dumbbell on your rack to the next"
      />
    </FormPage>
  );
}
