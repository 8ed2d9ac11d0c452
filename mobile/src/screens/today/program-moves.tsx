import { router } from 'expo-router';
import { startOwnDeload, undoDecision } from '@tracker/domain/coach/offers/decide';
import { DELOAD_DAYS, deloadAdvice } from '@tracker/domain/coach/remedies/deload';
import { DELOAD_WORDS } from '@tracker/domain/coach/wording/offers';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { activeProgramOf } from '@tracker/domain/logbook/plan';
import { skipWorkout } from '@tracker/domain/program/schedule/moves';
import { isCountingDown } from '@tracker/domain/program/schedule/place';
import type { Change } from '@tracker/domain/schema/records';
import { countOf } from '@tracker/domain/wording/numbers';
import { Field } from '@/components/forms/field';
import { Row } from '@/components/layout/row';
import { Surface } from '@/components/layout/surface';
import { now } from '@/state/clock';
import { useCommit } from '@/state/commit';
import type { Day } from './use-day';

interface ProgramMovesProps {
  logbook: Logbook;
  day: Day;
  onDone: () => void;
}

/** The athlete's own moves through the program: a skip, another week, or a deload. */
export function ProgramMoves({
  logbook,
  day: { agenda, today, isChosen },
  onDone,
}: ProgramMovesProps) {
  const commit = useCommit();
  const program = activeProgramOf(logbook);
  const deload = deloadAdvice(logbook, today);
  const running = deload?.state === 'accepted' ? deload.decision : undefined;
  const next = isChosen ? undefined : agenda.isDue ? agenda.shown : (agenda.missed ?? agenda.shown);
  const make = (changes: Change[], undo: string) => {
    onDone();
    commit(changes, { undo });
  };

  return (
    <Field label="The program">
      <Surface role="group" aria-label="The program">
        {next && (
          <Row
            title={`Skip ${next.workout.name}`}
            onPress={() => make(skipWorkout(logbook, next, now()), `${next.workout.name} skipped`)}
          />
        )}
        {program.weeks.length > 1 && !isCountingDown(program, today) && (
          <Row
            chevron
            title="Repeat or jump to a week"
            onPress={() => {
              onDone();
              router.push('/cycle');
            }}
          />
        )}
        {running ? (
          <Row
            title="End the deload"
            onPress={() => make(undoDecision(logbook, running), 'Deload ended')}
          />
        ) : (
          <Row
            title="Start a deload"
            subtitle={`${DELOAD_WORDS.detail}, for ${countOf(DELOAD_DAYS, 'day')}`}
            onPress={() => make(startOwnDeload(logbook, now()), 'Deload started')}
          />
        )}
      </Surface>
    </Field>
  );
}
