import { exerciseOf } from '@tracker/domain/catalog/lookup';
import type { Logbook, LoggedSession } from '@tracker/domain/logbook/logbook';
import { liftedSets } from '@tracker/domain/logbook/sets';
import { rowsOf } from '@tracker/domain/session/sets/rows';
import { formatDay } from '@tracker/domain/wording/dates';
import { Button } from '@/components/controls/button';
import { Row } from '@/components/layout/row';
import { Surface } from '@/components/layout/surface';
import { useResumeSession } from '@/screens/session/use-start-workout';
import { useToday } from '@/state/clock';
import { TodayFrame } from './today-frame';

/** Today while a session is open on this device. */
export function OpenDay({ logbook, logged }: { logbook: Logbook; logged: LoggedSession }) {
  const today = useToday();
  const resume = useResumeSession();
  const { name, date } = logged.session;
  return (
    <TodayFrame
      logbook={logbook}
      title={name}
      fact={date === today ? 'In progress' : `Left open: ${formatDay(date, today)}`}
      actions={<Button label="Resume" onPress={() => resume(logged)} />}
    >
      <Surface>
        {logged.performances.map((performance) => (
          <Row
            key={performance.entry.key}
            title={exerciseOf(logbook, performance.entry.exerciseId).name}
            value={
              performance.entry.skipped
                ? 'Skipped'
                : `${liftedSets(performance).length} of ${rowsOf(performance).filter(({ skipped }) => !skipped).length}`
            }
          />
        ))}
      </Surface>
    </TodayFrame>
  );
}
