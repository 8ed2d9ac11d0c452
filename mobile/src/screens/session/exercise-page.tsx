import { exerciseOf } from '@tracker/domain/catalog/lookup';
import type { SetLog } from '@tracker/domain/schema/session';
import { lastTimeOf, recordRowIds } from '@tracker/domain/session/hints';
import { wordAgainstLastTime, wordDoubt } from '@tracker/domain/session/wording';
import { formatSet } from '@tracker/domain/wording/loads';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { ExerciseActions } from './exercise-actions';
import { ExerciseFrame } from './exercise-frame';
import { ExerciseHeading } from './exercise-heading';
import { SessionControls } from './session-controls';
import { SetRow } from './set-row';
import { numberOf, type Stage } from './stage';
import { useLogging, type Logging } from './use-logging';
import { useRowActions } from './use-row-actions';
import { WarmUp } from './warm-up';

function DoubtDialog({ stage, logging }: { stage: Stage; logging: Logging }) {
  const { doubt } = logging;
  if (!doubt) return null;
  const { loading } = exerciseOf(stage.logbook, doubt.set.exerciseId);
  const words = wordDoubt(doubt, stage.unit, loading);
  return (
    <ConfirmDialog
      title={words.question}
      message={words.reason}
      confirmLabel={words.confirm}
      cancelLabel="Change it"
      onConfirm={() => logging.confirm(doubt.set)}
      onCancel={() => logging.reconsider(doubt)}
    />
  );
}

interface ExercisePageProps {
  stage: Stage;
  headerHeight: number;
  onFinish: () => void;
}

/** One exercise at a time. Rows are keyed by place, so that the next exercise reuses their views. */
export function ExercisePage({ stage, headerHeight, onFinish }: ExercisePageProps) {
  const { logbook, logged, performance, exercise, rows, current, unit } = stage;
  const logging = useLogging(stage);
  const lastTime = lastTimeOf(logbook, performance);
  const records = recordRowIds(logbook, logged, rows);
  const onAction = useRowActions(stage, logging);
  const drawRow = (row: SetLog, position: number) => {
    const last = lastTime[position];
    return (
      <SetRow
        key={position}
        number={position + 1}
        state={row.validated ? 'validated' : row.skipped ? 'skipped' : 'open'}
        values={formatSet(row, unit, exercise.loading)}
        comparison={last && wordAgainstLastTime(row, last, unit)}
        isCurrent={row === current}
        isRecord={records.has(row.id)}
        isPaused={logging.pausedNumber === position + 1}
        onAction={onAction}
      />
    );
  };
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
        rows={rows.map(drawRow)}
        trail={<ExerciseActions stage={stage} />}
        dock={<SessionControls stage={stage} logging={logging} onFinish={onFinish} />}
      />
      <DoubtDialog stage={stage} logging={logging} />
    </>
  );
}
