import { formatLoad } from '@tracker/domain/wording/loads';
import { useState } from 'react';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { ExercisePage } from './exercise-page';
import { SessionDock } from './session-dock';
import type { Stage } from './stage';
import { useLogging } from './use-logging';

interface ExerciseStageProps {
  stage: Stage;
  headerHeight: number;
  onFinish: () => void;
}

/** One exercise at a time: its page, and over it the dock. */
export function ExerciseStage({ stage, headerHeight, onFinish }: ExerciseStageProps) {
  const logging = useLogging(stage);
  const [dockHeight, setDockHeight] = useState(0);
  const { doubt } = logging;
  const load = (kg: number) => formatLoad(kg, stage.unit, stage.exercise.loading);
  return (
    <>
      <ExercisePage
        key={stage.performance.entry.key}
        stage={stage}
        logging={logging}
        covered={{ top: headerHeight, bottom: dockHeight }}
      />
      <SessionDock stage={stage} logging={logging} onFinish={onFinish} onHeight={setDockHeight} />
      {doubt && (
        <ConfirmDialog
          title={`Was it ${load(doubt.set.weightKg)}?`}
          message={`Your best is ${load(doubt.bestKg)}.`}
          confirmLabel={`Log ${load(doubt.set.weightKg)}`}
          cancelLabel="Change it"
          onConfirm={() => logging.confirm(doubt.set)}
          onCancel={() => logging.reconsider(doubt)}
        />
      )}
    </>
  );
}
