import { useWatch } from 'react-hook-form';
import { goalsForm, ownGoalFields } from '@tracker/domain/nutrition/forms';
import { goalsWith, ownGoalsOn, setOwnGoals, type OwnGoals } from '@tracker/domain/nutrition/goals';
import { MACROS } from '@tracker/domain/nutrition/wording';
import { Button } from '@/components/controls/button';
import { FieldPair } from '@/components/forms/field-pair';
import { FormField, useZodForm } from '@/components/forms/form';
import { FormSheet } from '@/components/forms/form-sheet';
import { useToday } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useLogbook } from '@/state/logbook';

export function GoalsSheet({ onClose }: { onClose: () => void }) {
  const logbook = useLogbook();
  const today = useToday();
  const commit = useCommit();
  const own = ownGoalsOn(logbook, today);
  const form = useZodForm(
    goalsForm(logbook, today),
    Object.fromEntries(MACROS.map(({ key }) => [key, String(own[key] ?? '')])),
  );
  const typed = ownGoalFields.safeParse(useWatch({ control: form.control })).data;
  const computed = goalsWith(logbook, today, typed ?? {});
  const save = (goals: OwnGoals) => {
    onClose();
    commit(setOwnGoals(logbook, today, goals), { undo: 'Goals changed from today' });
  };
  const field = ({ key, name, unit }: (typeof MACROS)[number]) => (
    <FormField
      key={key}
      control={form.control}
      name={key}
      label={name}
      suffix={unit}
      inputMode="numeric"
      placeholder={computed && String(computed[key])}
    />
  );

  return (
    <FormSheet
      title="Daily goals"
      fact="From today. An empty field follows your profile, your weight and the other fields."
      onClose={onClose}
      submitLabel="Save"
      onSubmit={form.handleSubmit(save)}
      isDirty={form.formState.isDirty}
    >
      <FieldPair>{MACROS.slice(0, 2).map(field)}</FieldPair>
      <FieldPair>{MACROS.slice(2).map(field)}</FieldPair>
      {MACROS.some(({ key }) => own[key] !== undefined) && (
        <Button kind="secondary" label="Use the computed goals" onPress={() => save({})} />
      )}
    </FormSheet>
  );
}
