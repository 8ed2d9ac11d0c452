import { deviceValue } from '@tracker/client/device-value';
import { bodyForm, trainingForm } from '@tracker/domain/program/edit/forms';
import { heightTexts, NO_HEIGHT } from '@tracker/domain/program/edit/height';
import { FACILITIES, SEXES, UNITS } from '@tracker/domain/schema/athlete';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useZodForm } from '@/components/forms/form';
import { useToday } from '@/state/clock';
import { useAppDispatch, useAppSelector } from '@/state/store';

const draftSchema = z.object({
  step: z.literal([1, 2, 3]),
  unit: z.enum(UNITS),
  body: z
    .object({
      sex: z.enum(SEXES),
      birthYear: z.string(),
      heightCm: heightTexts.partial(),
      weightKg: z.string(),
    })
    .partial(),
  training: trainingForm.extend({ equipment: z.array(z.enum(FACILITIES)) }).partial(),
});

const draft = deviceValue('onboarding', draftSchema);

const BLANK: z.infer<typeof draftSchema> = {
  step: 1,
  unit: 'kg',
  body: { birthYear: '', heightCm: NO_HEIGHT, weightKg: '' },
  training: { equipment: [], daysPerWeek: 4 },
};

/** The step and its forms, kept on the device as they are typed, so that a restart loses nothing. */
export function useDraft() {
  const dispatch = useAppDispatch();
  const kept = useAppSelector(draft.select) ?? BLANK;
  const [step, setStep] = useState(kept.step);
  const [unit, setUnit] = useState(kept.unit);
  const bodySchema = bodyForm(unit, useToday());
  const body = useZodForm(bodySchema, kept.body);
  const training = useZodForm(trainingForm, kept.training);

  const typedBody = useWatch({ control: body.control });
  const typedTraining = useWatch({ control: training.control });
  useEffect(() => {
    dispatch(draft.set({ step, unit, body: typedBody, training: typedTraining }));
  }, [dispatch, step, unit, typedBody, typedTraining]);

  const forget = () => dispatch(draft.set(undefined));
  return { step, setStep, unit, setUnit, bodySchema, body, training, forget };
}
