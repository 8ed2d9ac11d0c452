import { typedNumber } from '@tracker/domain/loads/typed';
import { rackOf } from '@tracker/domain/logbook/settings';
import { rack as rackSchema, type Unit } from '@tracker/domain/schema/athlete';
import { z } from 'zod';
import { FormField, FormMultiChips, useZodForm } from '@/components/form';
import { useLogbookSelector } from '@/state/logbook';
import { FormPage } from './form-page';

const PLATE_SIZES: Record<Unit, number[]> = {
  kg: [25, 20, 15, 10, 5, 2.5, 2, 1.5, 1.25, 1, 0.5, 0.25],
  lb: [55, 45, 35, 25, 15, 10, 5, 2.5, 1.25, 1, 0.5],
};

const schema = z.object({
  bar: typedNumber(rackSchema.shape.bar),
  plates: rackSchema.shape.plates,
});

export function PlatesScreen() {
  const rack = useLogbookSelector(rackOf);
  const unit = rack.id;
  const form = useZodForm(schema, { bar: String(rack.bar), plates: rack.plates });
  const sizes = [...new Set([...PLATE_SIZES[unit], ...rack.plates])].sort((a, b) => b - a);
  return (
    <FormPage
      title="Bar and plates"
      fact="Barbell targets use only what you can load"
      form={form}
      toChanges={(values) => [{ ...rack, ...values }]}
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
    </FormPage>
  );
}
