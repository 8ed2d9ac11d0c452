import { z } from 'zod';
import { typedNumber } from '../../loads/typed';
import { setCountOf } from '../../prescription/scheme';
import { targetReps } from '../../schema/fields';
import type { PlannedExercise } from '../../schema/plan';
import { percentage } from '../../schema/prescription';
import { MAX_FIRST_SETS, smallSteps, STEPS, type Rule } from '../../schema/program';
import { nextStageAfter } from './edit-schemes';

export const RULE_CHOICES = [
  'usual',
  'cycle',
  'openSet',
  'stages',
  'topSet',
  'effort',
  'addSets',
  'attempts',
  'none',
] as const;
export type RuleChoice = (typeof RULE_CHOICES)[number];

export const RULE_LABELS: Record<RuleChoice, [name: string, how: string]> = {
  usual: ['Every set made', 'One step after a session with all its reps'],
  cycle: ['Each cycle', 'A step after the last week, or 10% off if an open set fell short'],
  openSet: ['By the open set', 'A step for each count of reps that the heaviest open set reaches'],
  stages: ['Stages', 'A step after a success, and the next stage after a miss'],
  topSet: ['Top set', 'A top set above 100% becomes the new weight once it is made'],
  effort: ['By effort', 'The max is read anew from each top set and its RPE'],
  addSets: [
    'More sets each week',
    'The usual step, and a set a week for a muscle whose lifts held',
  ],
  attempts: ['Test day', 'Three singles by their odds, and the best is the new max'],
  none: ['None', 'Its weights follow a max that another day moves'],
};

const repCounts = z
  .string()
  .transform((text) =>
    text
      .split(/[\s,;]+/)
      .filter(Boolean)
      .map(Number)
      .sort((a, b) => a - b),
  )
  .refine(
    (counts) =>
      counts.length > 0 &&
      counts.length <= 5 &&
      counts.every((count) => targetReps.safeParse(count).success),
    'Enter one to five counts of reps, as 2, 4, 6',
  );

const fields = z.object({
  kind: z.enum(RULE_CHOICES),
  step: z.enum(STEPS),
  reps: z.string(),
  restart: z.enum(['fiveRepMax', 'lastStart']),
  percent: z.string(),
  smallSteps: z.string(),
});

/** Only the chosen rule's fields are read. */
export const ruleForm = (planned: PlannedExercise) =>
  fields.transform((typed, context): { rule: Rule | undefined } => {
    const read = <Value>(
      name: 'reps' | 'percent' | 'smallSteps',
      field: z.ZodType<Value, string>,
    ) => {
      const { data, error } = field.safeParse(typed[name]);
      if (error)
        context.addIssue({ code: 'custom', path: [name], message: error.issues[0]?.message });
      return data as Value;
    };
    const { kind, step } = typed;
    const old = planned.rule;
    switch (kind) {
      case 'usual':
        return { rule: undefined };
      case 'cycle':
        return { rule: { kind, step } };
      case 'openSet':
        return { rule: { kind, step, reps: read('reps', repCounts) } };
      case 'stages': {
        const restart =
          typed.restart === 'fiveRepMax'
            ? { from: typed.restart, percent: read('percent', typedNumber(percentage)) }
            : {
                from: typed.restart,
                smallSteps: read('smallSteps', typedNumber(smallSteps)),
              };
        return {
          rule: {
            kind,
            step,
            restart,
            stages:
              old?.kind === kind ? old.stages : [planned.scheme, nextStageAfter(planned.scheme)],
          },
        };
      }
      case 'addSets':
        return {
          rule:
            old?.kind === kind
              ? old
              : { kind, sets: Math.min(MAX_FIRST_SETS, setCountOf(planned)) },
        };
      default:
        return { rule: { kind } };
    }
  });

export function ruleFields({ rule }: PlannedExercise): z.infer<typeof fields> {
  const restart = rule?.kind === 'stages' ? rule.restart : undefined;
  return {
    kind: rule?.kind ?? 'usual',
    step: rule && 'step' in rule ? rule.step : 'small',
    reps: rule?.kind === 'openSet' ? rule.reps.join(', ') : '2, 4, 6',
    restart: restart?.from ?? 'fiveRepMax',
    percent: String(restart?.from === 'fiveRepMax' ? restart.percent : 85),
    smallSteps: String(restart?.from === 'lastStart' ? restart.smallSteps : 3),
  };
}
