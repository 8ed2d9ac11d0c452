import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { recordsSetIn } from '@tracker/domain/analysis/records';
import { unloadedWorkOf, volumeOf } from '@tracker/domain/analysis/volume';
import type { LocalDate } from '@tracker/domain/calendar';
import { groupBy } from '@tracker/domain/collections';
import type { History, Logbook, LoggedSession } from '@tracker/domain/logbook/logbook';
import { minutesOf } from '@tracker/domain/logbook/sessions';
import { unitOf } from '@tracker/domain/logbook/settings';
import { formatDate, formatMinutes } from '@tracker/domain/wording/dates';
import { formatWeight } from '@tracker/domain/wording/loads';
import { countOf } from '@tracker/domain/wording/numbers';
import { Button } from '@/components/controls/button';
import { Empty } from '@/components/layout/empty';
import { ListHeading } from '@/components/layout/list-heading';
import { Row } from '@/components/layout/row';
import { ListScreen } from '@/components/layout/screen';
import { Surface } from '@/components/layout/surface';
import { WeeklySetsSheet } from '@/screens/program/weekly-sets-sheet';
import { useOpenSession } from '@/screens/session/use-start-workout';
import { useToday } from '@/state/clock';
import { useLogbook } from '@/state/logbook';
import { ChartGate } from '@/screens/progress/chart-gate';
import { EarlierDaySheet } from './earlier-day-sheet';
import { OutdatedSteps } from './outdated-steps';
import { RecordStar } from '@/screens/progress/record-star';
import { wordSessionDay } from './session-day';
import { VolumeChart } from './volume-chart';

interface Month {
  firstDay: LocalDate;
  count: number;
}

/** Newest first, each month's heading before its sessions. */
const itemsOf = ({ sessions }: History): (Month | LoggedSession)[] =>
  [...groupBy([...sessions].reverse(), ({ session }) => session.date.slice(0, 7))].flatMap(
    ([month, own]) => [{ firstDay: `${month}-01`, count: own.length }, ...own],
  );

interface SessionRowProps {
  logbook: Logbook;
  logged: LoggedSession;
  today: LocalDate;
}

function SessionRow({ logbook, logged, today }: SessionRowProps) {
  const { session } = logged;
  const minutes = minutesOf(session);
  const volumeKg = volumeOf(logbook, logged);
  const work = unloadedWorkOf(logged);
  const records = recordsSetIn(logbook, logged).length;
  return (
    <Row
      title={
        <>
          {session.name} {records > 0 && <RecordStar />}
        </>
      }
      subtitle={wordSessionDay(session, today)}
      value={minutes === undefined ? undefined : formatMinutes(Math.max(1, minutes))}
      detail={
        volumeKg > 0 ? formatWeight(volumeKg, unitOf(logbook), 0) : countOf(work.count, work.of)
      }
      onPress={() => router.push(`/history/${session.id}`)}
    />
  );
}

function Tools({ hasSessions }: { hasSessions: boolean }) {
  const [sheet, setSheet] = useState<'sets' | 'earlier'>();
  const isTraining = useOpenSession() !== undefined;
  const onClose = () => setSheet(undefined);
  return (
    <>
      <Surface>
        {hasSessions && <Row chevron title="Sets by muscle" onPress={() => setSheet('sets')} />}
        {!isTraining && (
          <Row chevron title="Log an earlier day" onPress={() => setSheet('earlier')} />
        )}
      </Surface>
      {sheet === 'sets' && <WeeklySetsSheet first="This week" onClose={onClose} />}
      {sheet === 'earlier' && <EarlierDaySheet onClose={onClose} />}
    </>
  );
}

export function HistoryTab({ tabs }: { tabs: ReactNode }) {
  const logbook = useLogbook();
  const today = useToday();
  const items = itemsOf(logbook.history);
  return (
    <ListScreen
      title="Progress"
      list={{
        data: items,
        keyExtractor: (item) => ('session' in item ? item.session.id : item.firstDay),
        getItemType: (item) => ('session' in item ? 'session' : 'month'),
        renderItem: ({ item }) =>
          'session' in item ? (
            <SessionRow logbook={logbook} logged={item} today={today} />
          ) : (
            <ListHeading
              title={formatDate(item.firstDay, 'MMMM yyyy')}
              detail={countOf(item.count, 'session')}
            />
          ),
        ListEmptyComponent: (
          <Empty
            title="No sessions yet"
            message="A log from Strong, Hevy or FitNotes can be brought in."
          >
            <Button label="Import history" onPress={() => router.push('/import')} />
          </Empty>
        ),
      }}
    >
      {tabs}
      <OutdatedSteps logbook={logbook} />
      {items.length > 0 && (
        <ChartGate title="Weekly volume">
          <VolumeChart logbook={logbook} />
        </ChartGate>
      )}
      <Tools hasSessions={items.length > 0} />
    </ListScreen>
  );
}
