import { lastTimeOf, recordRowIds } from '@tracker/domain/session/hints';
import { formatLoad } from '@tracker/domain/wording/loads';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { ExerciseActions } from './exercise-actions';
import { ExerciseFrame } from './exercise-frame';
import { ExerciseHeading } from './exercise-heading';
import { SessionControls } from './session-controls';
import { SetRow } from './set-row';
import { numberOf, type Stage } from './stage';
import { useLogging, type Logging } from './use-logging';
import { WarmUp } from './warm-up';

function DoubtDialog({ stage, logging }: { stage: Stage; logging: Logging }) {
  const { doubt } = logging;
  if (!doubt) return null;
  const load = (kg: number) => formatLoad(kg, stage.unit, stage.exercise.loading);
  return (
    <ConfirmDialog
      title={`Was it ${load(doubt.set.weightKg)}?`}
      message={`Your best is ${load(doubt.bestKg)}.`}
      confirmLabel={`Log ${load(doubt.set.weightKg)}`}
      cancelLabel="Change it"
      onConfirm={() => logging.confirm(doubt.set)}
      onCancel={() => logging.reconsider(doubt)}
    />
  );
}

interface ExerciseStageProps {
  stage: Stage;
  headerHeight: number;
  onFinish: () => void;
}

/** One exercise at a time. Rows are keyed by place, so that the next exercise reuses their views. */
export function ExerciseStage({ stage, headerHeight, onFinish }: ExerciseStageProps) {
  const { logbook, logged, performance, rows, current } = stage;
  const logging = useLogging(stage);
  const lastTime = lastTimeOf(logbook, performance);
  const records = recordRowIds(logbook, logged, rows);
  return (
    <>
      <ExerciseFrame
        pageKey={performance.entry.key}
        top={headerHeight}
        currentNumber={current ? numberOf(stage, current) : 0}
        lead={
          <>
            <ExerciseHeading stage={stage} lastTime={lastTime} />
            <WarmUp stage={stage} />
          </>
        }
        rows={rows.map((row, position) => (
          <SetRow
            key={position}
            {...{ stage, row, logging }}
            lastTime={lastTime[position]}
            isRecord={records.has(row.id)}
          />
        ))}
        trail={<ExerciseActions stage={stage} />}
        dock={<SessionControls stage={stage} logging={logging} onFinish={onFinish} />}
      />
      <DoubtDialog stage={stage} logging={logging} />
    </>
  );
}
