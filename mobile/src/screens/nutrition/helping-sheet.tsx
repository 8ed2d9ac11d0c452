import type { FoodFacts } from '@tracker/domain/catalog/foods';
import { typedNumber } from '@tracker/domain/loads/typed';
import { totalsOf } from '@tracker/domain/nutrition/totals';
import { MEAL_NAMES, wordKcal, wordMacros } from '@tracker/domain/nutrition/wording';
import { foodEntry, MEALS, type FoodEntry, type Meal } from '@tracker/domain/schema/nutrition';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/controls/button';
import { FormChips, FormField, useZodForm } from '@/components/forms/form';
import { FormSheet } from '@/components/forms/form-sheet';
import { optionsOf } from '@/components/controls/options';

const helping = z.object({ grams: typedNumber(foodEntry.shape.grams), meal: foodEntry.shape.meal });
const MEAL_OPTIONS = optionsOf(MEALS, MEAL_NAMES);

interface HelpingSheetProps {
  food: FoodFacts;
  meal: Meal;
  grams?: number;
  submitLabel: string;
  onSubmit: (helping: Pick<FoodEntry, 'grams' | 'meal'>) => void;
  onRemove?: () => void;
  onClose: () => void;
}

/** How much of a food, and at which meal. */
export function HelpingSheet({
  food,
  meal,
  grams,
  submitLabel,
  onSubmit,
  onRemove,
  onClose,
}: HelpingSheetProps) {
  const form = useZodForm(helping, { grams: String(grams ?? ''), meal });
  const typed = helping.shape.grams.safeParse(
    useWatch({ control: form.control, name: 'grams' }),
  ).data;
  const totals = totalsOf([{ ...food, grams: typed ?? 100 }]);
  const submit = form.handleSubmit((values) => {
    onClose();
    onSubmit(values);
  });
  const remove = () => {
    onClose();
    onRemove?.();
  };

  return (
    <FormSheet
      title={food.name}
      fact={`${wordKcal(totals)} in ${typed ?? 100} g\n${wordMacros(totals)}`}
      onClose={onClose}
      submitLabel={submitLabel}
      onSubmit={submit}
      isDirty={form.formState.isDirty}
    >
      <FormField
        control={form.control}
        name="grams"
        label="Grams"
        suffix="g"
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => submit()}
      />
      <FormChips fill control={form.control} name="meal" label="Meal" options={MEAL_OPTIONS} />
      {onRemove && <Button kind="destructive" label="Remove" onPress={remove} />}
    </FormSheet>
  );
}
