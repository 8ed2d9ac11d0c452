import { defaultStep } from '@tracker/domain/loads/loadable';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { rackOf, unitOf } from '@tracker/domain/logbook/settings';
import type { Exercise, Measure } from '@tracker/domain/schema/exercise';
import type { TextFieldProps } from '@/components/forms/text-field';

export const NUMBER = { selectTextOnFocus: true, inputMode: 'numeric' } as const;
export const DECIMAL = { ...NUMBER, inputMode: 'decimal' } as const;

/** A range and an open set need keys that no number pad has. */
export const AMOUNT_FIELDS = {
  reps: {
    selectTextOnFocus: true,
    label: 'Reps',
    keyboardType: 'numbers-and-punctuation',
    hint: '5, 8-12 or 5+',
  },
  seconds: { ...NUMBER, label: 'Time', suffix: 's' },
  meters: { ...DECIMAL, label: 'Distance', suffix: 'm' },
} as const satisfies Record<Measure, TextFieldProps>;

export const ownStepField = (logbook: Logbook, exercise: Exercise) => ({
  ...DECIMAL,
  label: 'Own step',
  placeholder: 'Optional',
  suffix: unitOf(logbook),
  hint: `Usually ${defaultStep(exercise, rackOf(logbook))} ${unitOf(logbook)}. With 0 it progresses by reps.`,
});
