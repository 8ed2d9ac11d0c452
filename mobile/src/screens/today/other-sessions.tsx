import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { lastOf } from '@tracker/domain/collections';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { liftedExercisesOf, sessionsToRepeat } from '@tracker/domain/session/unplanned';
import { sessionsLeft } from '@tracker/domain/tiers';
import { formatDay } from '@tracker/domain/wording/dates';
import { Field } from '@/components/forms/field';
import { Row } from '@/components/layout/row';
import { Rows, Surface } from '@/components/layout/surface';
import { Sheet } from '@/components/overlays/sheet';
import { useReopen, useStartUnplanned } from '@/screens/session/use-start-workout';
import { useNow, useToday } from '@/state/clock';

export function RepeatSheet({ logbook, onClose }: { logbook: Logbook; onClose: () => void }) {
  const today = useToday();
  const start = useStartUnplanned();
  return (
    <Sheet title="Repeat a session" onClose={onClose}>
      <Rows>
        {sessionsToRepeat(logbook).map((model) => (
          <Row
            key={model.session.id}
            title={model.session.name}
            value={formatDay(model.session.date, today)}
            subtitle={liftedExercisesOf(model)
              .map(({ performance }) => exerciseOf(logbook, performance.entry.exerciseId).name)
              .join(', ')}
            onPress={() => {
              onClose();
              start({ model });
            }}
          />
        ))}
      </Rows>
    </Sheet>
  );
}

interface OtherSessionsProps {
  logbook: Logbook;
  /** Shows another sheet in this one's place, or none. */
  open: (sheet?: 'repeat' | 'earlier') => void;
}

/** The ways into a session that the schedule does not offer. */
export function OtherSessions({ logbook, open }: OtherSessionsProps) {
  const { at, date: today } = useNow();
  const last = lastOf(logbook.history.sessions);
  const reopen = useReopen(last?.session.date === today ? last : undefined);
  const start = useStartUnplanned();
  const locked = sessionsLeft(logbook, at) === 0;
  const leaveFor = (enter: () => void) => () => {
    open();
    enter();
  };
  return (
    <Field label="Outside the plan">
      <Surface role="group" aria-label="Outside the plan">
        {last && reopen && <Row title={`Resume ${last.session.name}`} onPress={leaveFor(reopen)} />}
        <Row title="Train without a plan" locked={locked} onPress={leaveFor(start)} />
        {sessionsToRepeat(logbook).length > 0 && (
          <Row chevron title="Repeat a session" locked={locked} onPress={() => open('repeat')} />
        )}
        <Row chevron title="Log an earlier day" locked={locked} onPress={() => open('earlier')} />
      </Surface>
    </Field>
  );
}
