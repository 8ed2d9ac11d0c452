import type { SetLog } from '@tracker/domain/schema/session';
import { lastTimeOf, recordRowIds } from '@tracker/domain/session/sets/hints';
import { wordRow } from '@tracker/domain/session/wording/rows';
import { SessionControls } from '@/screens/session/sets/session-controls';
import { SetQuestion } from '@/screens/session/sets/set-question';
import { SetRow } from '@/screens/session/sets/set-row';
import { useLogging } from '@/screens/session/sets/use-logging';
import type { Pause } from '@/screens/session/sets/use-pause';
import { useRowActions } from '@/screens/session/sets/use-row-actions';
import { WarmUp } from '@/screens/session/sets/warm-up';
import { ExerciseActions } from './exercise-actions';
import { ExerciseFrame } from './exercise-frame';
import { ExerciseHeading } from './exercise-heading';
import { numberOf, type ExerciseView } from './exercise-view';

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
  const { logbook, logged, performance, exercise, rows, current } = page;
  const logging = useLogging(view, pause);
  const onAction = useRowActions(page, logging);
  const lastTime = lastTimeOf(logbook, performance);
  const records = recordRowIds(logbook, logged, rows);
  const inView = current ?? pause.after;
  const drawRow = (row: SetLog, position: number) => {
    const last = lastTime[position];
    return (
      <SetRow
        key={position}
        number={position + 1}
        state={row.validated ? 'validated' : row.skipped ? 'skipped' : 'open'}
        {...wordRow(logbook, performance, row, { loading: exercise.loading, last })}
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
      {logging.question && (
        <SetQuestion
          logbook={logbook}
          typed={logging.question}
          onAnswer={logging.store}
          onCancel={logging.dismissQuestion}
        />
      )}
    </>
  );
}
