import { useController, useWatch } from 'react-hook-form';
import { SMALL_STEP } from '@tracker/domain/loads/units';
import {
  RULE_CHOICES,
  RULE_LABELS,
  ruleFields,
  ruleForm,
} from '@tracker/domain/program/edit/rule-form';
import type { PlannedExercise } from '@tracker/domain/schema/plan';
import { STEPS, type Rule } from '@tracker/domain/schema/program';
import { ChoiceRow } from '@/components/controls/choice-row';
import { optionsOf } from '@/components/controls/options';
import { FormChips, FormField, useZodForm } from '@/components/forms/form';
import { FormSheet } from '@/components/forms/form-sheet';
import { Column } from '@/components/layout/stack';
import { Rows } from '@/components/layout/surface';
import { useUnit } from '@/state/logbook';
import { DECIMAL, NUMBER } from './fields';

const RESTARTS = optionsOf(['fiveRepMax', 'lastStart'], {
  fiveRepMax: 'From the 5RM',
  lastStart: 'From the last start',
});

interface RuleSheetProps {
  planned: PlannedExercise;
  onSave: (rule: Rule | undefined) => void;
  onClose: () => void;
}

export function RuleSheet({ planned, onSave, onClose }: RuleSheetProps) {
  const unit = useUnit();
  const form = useZodForm(ruleForm(planned), ruleFields(planned));
  const { control } = form;
  const { value: kind, onChange } = useController({ control, name: 'kind' }).field;
  const restart = useWatch({ control, name: 'restart' });
  const steps = optionsOf(STEPS, {
    least: 'Next weight',
    small: `${SMALL_STEP[unit]} ${unit}`,
    large: `${2 * SMALL_STEP[unit]} ${unit}`,
  });
  const save = form.handleSubmit(({ rule }) => {
    onClose();
    onSave(rule);
  });

  const terms = (
    <>
      {['cycle', 'openSet', 'stages'].includes(kind) && (
        <FormChips control={control} name="step" label="Step" options={steps} />
      )}
      {kind === 'openSet' && (
        <FormField
          control={control}
          name="reps"
          label="A step at these reps"
          keyboardType="numbers-and-punctuation"
        />
      )}
      {kind === 'stages' && (
        <FormChips
          control={control}
          name="restart"
          label="After the last stage"
          options={RESTARTS}
        />
      )}
      {kind === 'stages' && restart === 'fiveRepMax' && (
        <FormField
          {...DECIMAL}
          control={control}
          name="percent"
          label="Share of the 5RM"
          suffix="%"
        />
      )}
      {kind === 'stages' && restart === 'lastStart' && (
        <FormField {...NUMBER} control={control} name="smallSteps" label="Small steps above it" />
      )}
    </>
  );
  return (
    <FormSheet
      title="Progression"
      submitLabel="Save"
      isDirty={form.formState.isDirty}
      onSubmit={save}
      onClose={onClose}
    >
      <Rows>
        {RULE_CHOICES.map((choice) => (
          <Column key={choice} gap="md">
            <ChoiceRow
              role="radio"
              title={RULE_LABELS[choice][0]}
              subtitle={RULE_LABELS[choice][1]}
              checked={choice === kind}
              onPress={() => onChange(choice)}
            />
            {choice === kind && terms}
          </Column>
        ))}
      </Rows>
    </FormSheet>
  );
}
