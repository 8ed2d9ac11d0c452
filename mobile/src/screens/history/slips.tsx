import type { LiftDay } from '@tracker/domain/analysis/lift-day';
import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { wordReason } from '@tracker/domain/coach/wording/reasons';
import type { SetLog } from '@tracker/domain/schema/session';
import { confirmSets } from '@tracker/domain/session/sets/sets';
import { formatDay } from '@tracker/domain/wording/dates';
import { useState } from 'react';
import { Button } from '@/components/controls/button';
import { Inline } from '@/components/layout/stack';
import { Surface } from '@/components/layout/surface';
import { Text } from '@/components/text';
import { useWordingContext } from '@/screens/coach/use-coach';
import { useCommit } from '@/state/commit';
import { useLogbook } from '@/state/logbook';
import { CorrectSetSheet } from './set-sheets';

interface SlipProps {
  day: LiftDay;
  set: SetLog;
  /** On a screen about a session, where the date is known and the exercise is not. */
  namesExercise?: boolean;
}

function Slip({ day, set, namesExercise }: SlipProps) {
  const commit = useCommit();
  const exercise = exerciseOf(useLogbook(), set.exerciseId);
  const context = useWordingContext(exercise);
  const [isCorrecting, setCorrecting] = useState(false);
  const subject = namesExercise ? exercise.name : formatDay(day.date, context.today);
  const confirm = () => commit(confirmSets(day.slips), { undo: 'Set confirmed' });
  return (
    <Surface padded role="group" aria-label={`${subject}, a set to check`}>
      <Text variant="item" tone="coach">
        {wordReason({ kind: 'slip', set }, context)}
      </Text>
      <Text variant="aside">{`${subject}, left out of records and advice`}</Text>
      <Inline>
        <Button compact kind="secondary" label="Correct" onPress={() => setCorrecting(true)} />
        <Button compact kind="secondary" label="I lifted it" onPress={confirm} />
      </Inline>
      {isCorrecting && <CorrectSetSheet set={set} onClose={() => setCorrecting(false)} />}
    </Surface>
  );
}

/** Days with a set that looks mistyped, each to be corrected or confirmed. */
export function Slips({
  days,
  namesExercise,
}: {
  days: readonly LiftDay[];
  namesExercise?: boolean;
}) {
  return days.map((day) => {
    const [set] = day.slips;
    return set && <Slip key={set.id} day={day} set={set} namesExercise={namesExercise} />;
  });
}
