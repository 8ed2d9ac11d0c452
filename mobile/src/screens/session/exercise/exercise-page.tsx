import { exerciseOf } from '@tracker/domain/catalog/lookup';
import type { SetLog } from '@tracker/domain/schema/session';
import { lastTimeOf, recordRowIds } from '@tracker/domain/session/hints';
import { wordAgainstLastTime, wordDoubt } from '@tracker/domain/session/wording';
import { formatSet } from '@tracker/domain/wording/loads';
import { ConfirmDialog } from '@/components/overlays/confirm-dialog';
import { ExerciseActions } from './exercise-actions';
import { ExerciseFrame } from './exercise-frame';
import { ExerciseHeading } from './exercise-heading';
import { SessionControls } from '../sets/session-controls';
import { SetRow } from '../sets/set-row';
import { numberOf, type ExerciseView } from './exercise-view';
import { useLogging, type Logging } from '../sets/use-logging';
import type { Pause } from '../sets/use-pause';
import { useRowActions } from '../sets/use-row-actions';
import { WarmUp } from '../sets/warm-up';

function DoubtDialog({ view, logging }: { view: ExerciseView; logging: Logging }) {
  const { doubt } = logging;
  if (!doubt) return null;
  const { loading } = exerciseOf(view.logbook, doubt.set.exerciseId);
  const words = wordDoubt(doubt, view.unit, loading);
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
  view: ExerciseView;
  /** The exercise whose rows show. For the length of a pause, the dock is ahead of it. */
  page: ExerciseView;
  pause: Pause;
  headerHeight: number;
  onFinish: () => void;
}

/** One exercise at a time. Rows are keyed by position, so that the next exercise reuses their views. */
export function ExercisePage({ view, page, pause, headerHeight, onFinish }: ExercisePageProps) {
  const { logbook, logged, performance, exercise, rows, current, unit } = page;
  const logging = useLogging(view, pause);
  const lastTime = lastTimeOf(logbook, performance);
  const records = recordRowIds(logbook, logged, rows);
  const onAction = useRowActions(page, logging);
  const inView = current ?? pause.after;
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
        onAction={onAction}
      />
    );
  };
  return (
    <>
      <ExerciseFrame
        pageKey={performance.entry.key}
        top={headerHeight}
        keptInView={inView ? numberOf(page, inView) : 0}
        lead={
          <>
            <ExerciseHeading view={page} lastTime={lastTime} />
            <WarmUp view={page} />
          </>
        }
        rows={rows.map(drawRow)}
        trail={<ExerciseActions view={view} />}
        dock={<SessionControls {...{ view, logging, onFinish }} />}
      />
      <DoubtDialog view={view} logging={logging} />
    </>
  );
}
