import { useController } from 'react-hook-form';
import { WEIGHT_LABELS } from '@tracker/domain/catalog/labels';
import type { WordingContext } from '@tracker/domain/coach/wording/phrases';
import { goalFields, goalForm } from '@tracker/domain/goals/form';
import type { LiftGoal } from '@tracker/domain/schema/exercise';
import { removalOf } from '@tracker/domain/schema/records';
import { Button } from '@/components/controls/button';
import { SwitchRow } from '@/components/controls/switch-row';
import { FormDateTime, FormField, useZodForm } from '@/components/forms/form';
import { FormSheet } from '@/components/forms/form-sheet';
import { useCommit } from '@/state/commit';

interface GoalSheetProps {
  context: WordingContext;
  held: LiftGoal | undefined;
  onClose: () => void;
}

export function GoalSheet({ context, held, onClose }: GoalSheetProps) {
  const commit = useCommit();
  const { control, handleSubmit, formState } = useZodForm(
    goalForm(context, held),
    goalFields(context, held),
  );
  const { field: hasDate } = useController({ control, name: 'hasDate' });

  const save = handleSubmit((goal) => {
    if (commit([goal])) onClose();
  });
  const remove = (goal: LiftGoal) => {
    if (commit([removalOf(goal)], { undo: 'Goal removed' })) onClose();
  };

  return (
    <FormSheet
      title="Goal"
      fact={`${context.exercise.name}, for one rep`}
      onClose={onClose}
      submitLabel="Save"
      onSubmit={save}
      isDirty={formState.isDirty}
    >
      <FormField
        control={control}
        name="weight"
        label={WEIGHT_LABELS[context.loading]}
        suffix={context.unit}
        inputMode="decimal"
        autoFocus={!held}
        onSubmitEditing={() => save()}
      />
      <SwitchRow title="By a date" value={hasDate.value} onChange={hasDate.onChange} />
      {hasDate.value && <FormDateTime control={control} name="by" mode="date" label="Date" />}
      {held && <Button kind="destructive" label="Remove" onPress={() => remove(held)} />}
    </FormSheet>
  );
}
