import { wordWaiting } from '@tracker/domain/coach/wording/advice';
import { wordGoals } from '@tracker/domain/coach/wording/day';
import { wordReason } from '@tracker/domain/coach/wording/reasons';
import type { PreviewedExercise } from '@tracker/domain/today/preview';
import { formatLoad } from '@tracker/domain/wording/loads';
import { countOf } from '@tracker/domain/wording/numbers';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { Surface } from '@/components/surface';
import { MarkedLoad } from '@/screens/coach/marked-load';
import { useVoice } from '@/screens/coach/use-coach';
import { useFeature } from '@/state/feature';

const ROW_HEIGHT = 67;
/** The title, the week, Start and the tab bar. */
const HEIGHT_AROUND = 420;

function ExerciseRow({ targets, waiting }: PreviewedExercise) {
  const { exercise, planned, prescription, change, reason } = targets;
  const voice = useVoice(exercise);
  const hasCoach = useFeature('progression').allowed;
  const goals = wordGoals(targets);
  const load = formatLoad(prescription.weightKg, voice.unit, voice.loading);
  // With no load it is the reps that move, so they lead.
  const [value, detail] = prescription.weightKg > 0 ? [load, goals] : [goals, load];
  return (
    <Row
      title={exercise.name}
      value={<MarkedLoad text={value} change={change} />}
      subtitle={waiting ? wordWaiting(waiting, voice) : wordReason(reason, voice)}
      subtitleTone={waiting && 'coach'}
      detail={detail}
      onPress={() => router.push(hasCoach ? `/lift/${planned.id}` : `/records/${exercise.id}`)}
    />
  );
}

/** A workout's exercises, folded where they would push Start off the screen. */
export function ExerciseList({ exercises }: { exercises: readonly PreviewedExercise[] }) {
  const { height, fontScale } = useWindowDimensions();
  const [isUnfolded, setUnfolded] = useState(false);
  const room = Math.max(3, Math.floor((height - HEIGHT_AROUND) / (ROW_HEIGHT * fontScale)));
  const shown = isUnfolded || exercises.length <= room ? exercises : exercises.slice(0, room - 1);
  const folded = exercises.slice(shown.length);
  const offers = folded.filter(({ waiting }) => waiting).length;
  return (
    <Surface>
      {shown.map((each) => (
        <ExerciseRow key={each.targets.planned.id} {...each} />
      ))}
      {folded.length > 0 && (
        <Row
          title={countOf(folded.length, 'more exercise')}
          subtitle={offers > 0 ? `${countOf(offers, 'offer')} waiting` : undefined}
          subtitleTone="coach"
          accessory={<Icon name="chevron-down" size={16} tone="caption" />}
          onPress={() => setUnfolded(true)}
        />
      )}
    </Surface>
  );
}
