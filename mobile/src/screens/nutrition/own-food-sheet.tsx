import { foodForm } from '@tracker/domain/nutrition/forms';
import type { Food } from '@tracker/domain/schema/nutrition';
import { removalOf } from '@tracker/domain/schema/records';
import { Button } from '@/components/controls/button';
import { FieldPair } from '@/components/forms/field-pair';
import { FormField, useZodForm } from '@/components/forms/form';
import { FormSheet } from '@/components/forms/form-sheet';
import { newId } from '@/services/ids';
import { useCommit } from '@/state/commit';

const NUMBERS = [
  ['kcal100', 'Calories', 'kcal'],
  ['protein100', 'Protein', 'g'],
  ['carbs100', 'Carbohydrates', 'g'],
  ['fat100', 'Fat', 'g'],
] as const;

interface OwnFoodSheetProps {
  /** The food to edit, or the name that a new one starts with. */
  subject: Food | string;
  onCreated: (food: Food) => void;
  onClose: () => void;
}

export function OwnFoodSheet({ subject, onCreated, onClose }: OwnFoodSheetProps) {
  const commit = useCommit();
  const editing = typeof subject === 'string' ? undefined : subject;
  const form = useZodForm(foodForm, {
    name: typeof subject === 'string' ? subject : subject.name,
    ...Object.fromEntries(NUMBERS.map(([key]) => [key, String(editing?.[key] ?? '')])),
  });

  const save = form.handleSubmit((values) => {
    const food: Food = { type: 'food', id: newId(), ...editing, ...values };
    commit([food]);
    if (editing) onClose();
    else onCreated(food);
  });
  const remove = (food: Food) => {
    commit([removalOf(food)], { undo: 'Food deleted' });
    onClose();
  };

  return (
    <FormSheet
      title={editing ? 'Edit food' : 'Create food'}
      fact="For 100 g"
      onClose={onClose}
      submitLabel="Save food"
      onSubmit={save}
      isDirty={form.formState.isDirty}
    >
      <FormField control={form.control} name="name" label="Name" />
      {[NUMBERS.slice(0, 2), NUMBERS.slice(2)].map((pair, place) => (
        <FieldPair key={place}>
          {pair.map(([key, label, unit]) => (
            <FormField
              key={key}
              control={form.control}
              name={key}
              label={label}
              suffix={unit}
              inputMode="decimal"
            />
          ))}
        </FieldPair>
      ))}
      {editing && <Button kind="destructive" label="Delete food" onPress={() => remove(editing)} />}
    </FormSheet>
  );
}
