import { unbroken } from '@tracker/domain/wording/text';
import { router } from 'expo-router';
import { wordWaiting } from '@tracker/domain/coach/wording/advice';
import { wordGoals } from '@tracker/domain/coach/wording/day';
import { work } from '@tracker/domain/coach/wording/phrases';
import { wordReason } from '@tracker/domain/coach/wording/reasons';
import { isAtOneLoad } from '@tracker/domain/prescription/scheme';
import type { PreviewedExercise } from '@tracker/domain/today/preview';
import { formatWeightedSets } from '@tracker/domain/wording/schemes';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout/row';
import { Surface } from '@/components/layout/surface';
import { Span } from '@/components/text';
import { MarkedLoad } from '@/screens/coach/marked-load';
import { useWordingContext } from '@/screens/coach/use-coach';

function ExerciseRow({ targets, waiting, coaching }: PreviewedExercise & { coaching: boolean }) {
  const { exercise, planned, prescription, change, reason, sets, linkedToNext } = targets;
  const context = useWordingContext(exercise);
  const goals = wordGoals(targets, context.unit);
  const suggested = waiting && wordWaiting(waiting, context);
  // Sets at several weights need a line of their own.
  const isRamp = !isAtOneLoad(prescription);
  const ramp =
    isRamp &&
    formatWeightedSets(
      prescription,
      sets.map(({ weightKg }) => weightKg),
      context.unit,
    );
  const why = suggested ?? wordReason(reason, context);
  // With no load it is the reps that move, so they lead.
  const [value, detail] =
    prescription.baseKg > 0
      ? [work(prescription, context), isRamp ? undefined : unbroken(goals)]
      : [goals];
  return (
    <Row
      title={
        linkedToNext ? (
          <>
            {exercise.name} <Icon name="link" size={16} label="Superset with the next" />
          </>
        ) : (
          exercise.name
        )
      }
      value={<MarkedLoad text={value} change={change} />}
      subtitle={
        ramp ? (
          <>
            <Span tone="settled">{unbroken(ramp)}</Span>
            {`\n${why}`}
          </>
        ) : (
          why
        )
      }
      subtitleTone={suggested ? 'coach' : undefined}
      detail={detail}
      onPress={() => router.push(coaching ? `/lift/${planned.id}` : `/records/${exercise.id}`)}
    />
  );
}

interface ExerciseListProps {
  exercises: readonly PreviewedExercise[];
  coaching: boolean;
}

export function ExerciseList({ exercises, coaching }: ExerciseListProps) {
  return (
    <Surface>
      {exercises.map((each) => (
        <ExerciseRow key={each.targets.planned.id} {...each} coaching={coaching} />
      ))}
    </Surface>
  );
}
