import { useWatch } from 'react-hook-form';
import type { FoodFacts } from '@tracker/domain/catalog/foods';
import { helpingForm } from '@tracker/domain/nutrition/forms';
import { countIn, measuresOf, type Amount } from '@tracker/domain/nutrition/measures';
import { totalsOf } from '@tracker/domain/nutrition/totals';
import {
  MEAL_NAMES,
  pluralOf,
  wordAmount,
  wordKcal,
  wordMacros,
} from '@tracker/domain/nutrition/wording';
import { MEALS, type Meal } from '@tracker/domain/schema/nutrition';
import { formatNumber } from '@tracker/domain/wording/numbers';
import { Button } from '@/components/controls/button';
import { Chips } from '@/components/controls/chips';
import { optionsOf } from '@/components/controls/options';
import { FormChips, FormField, useZodForm } from '@/components/forms/form';
import { FormSheet } from '@/components/forms/form-sheet';
import { useUnit } from '@/state/logbook';

const MEAL_OPTIONS = optionsOf(MEALS, MEAL_NAMES);
const GRAMS = { value: '', label: 'Grams' };

interface HelpingSheetProps {
  food: FoodFacts;
  meal: Meal;
  amount?: Amount;
  submitLabel: string;
  onSubmit: (helping: Amount & { meal: Meal }) => void;
  onRemove?: () => void;
  onClose: () => void;
}

/** How much of a food, in grams or a household measure, and at which meal. */
export function HelpingSheet(props: HelpingSheetProps) {
  const { food, meal, amount, submitLabel, onSubmit, onRemove, onClose } = props;
  const measures = measuresOf(food.id, useUnit());
  const schema = helpingForm(measures);
  const form = useZodForm(
    schema,
    amount?.measure && amount.measure in measures
      ? { count: String(countIn(food.id, amount)), measure: amount.measure, meal }
      : { count: String(amount?.grams ?? ''), measure: GRAMS.value, meal },
  );
  const typed = useWatch({ control: form.control });
  const valid = schema.safeParse(typed).data;
  const shown = valid ?? { grams: 100 };
  const totals = totalsOf([{ ...food, ...shown }]);

  const chooseMeasure = (measure: string) => {
    if (measure === typed.measure) return;
    form.setValue('measure', measure);
    form.setValue('count', measure ? '1' : String(valid?.grams ?? ''), {
      shouldValidate: Boolean(measure),
    });
  };
  const submit = form.handleSubmit((values) => {
    onClose();
    onSubmit(values);
  });
  const remove = () => {
    onClose();
    onRemove?.();
  };
  const options = Object.entries(measures).map(([value, grams]) => ({
    value,
    label: `1 ${value}, ${formatNumber(grams, 1)} g`,
  }));

  return (
    <FormSheet
      title={food.name}
      fact={`${wordKcal(totals)} in ${wordAmount(food.id, shown)}\n${wordMacros(totals)}`}
      onClose={onClose}
      submitLabel={submitLabel}
      onSubmit={submit}
      isDirty={form.formState.isDirty}
    >
      {options.length > 0 && (
        <Chips
          label="Measure"
          options={[GRAMS, ...options]}
          value={typed.measure}
          onChange={chooseMeasure}
        />
      )}
      <FormField
        control={form.control}
        name="count"
        label={typed.measure ? 'How many' : 'Grams'}
        suffix={typed.measure ? pluralOf(typed.measure) : 'g'}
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
