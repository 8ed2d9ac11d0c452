import { useState } from 'react';
import { maxOf, wordingContextOf } from '@tracker/domain/coach/wording/phrases';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { trainingMaxesOf } from '@tracker/domain/program/training-max';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { Surface } from '@/components/layout/surface';
import { BaseSheet } from '@/screens/workout-editor/base-sheet';
import { useToday } from '@/state/clock';

export function TrainingMaxes({ logbook }: { logbook: Logbook }) {
  const today = useToday();
  const [openId, setOpenId] = useState<string>();
  const entries = trainingMaxesOf(logbook);
  const open = entries.find(({ id }) => id === openId);
  if (!entries.length) return null;
  return (
    <Section title="Training maxes">
      <Surface>
        {entries.map((planned) => {
          const context = wordingContextOf(logbook, planned.exerciseId, today);
          return (
            <Row
              key={planned.id}
              chevron
              title={context.exercise.name}
              value={maxOf(planned, context)}
              onPress={() => setOpenId(planned.id)}
            />
          );
        })}
      </Surface>
      {open && <BaseSheet logbook={logbook} planned={open} onClose={() => setOpenId(undefined)} />}
    </Section>
  );
}
