import { selectDeviceId } from '@tracker/client/selectors';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { roundFor } from '@tracker/domain/program/schedule/place';
import { wordRound } from '@tracker/domain/program/schedule/wording';
import { sessionElsewhere } from '@tracker/domain/session/resume';
import { wordAgenda, wordDropped } from '@tracker/domain/today/wording';
import { Button } from '@/components/controls/button';
import { Row } from '@/components/layout/row';
import { Column } from '@/components/layout/stack';
import { Surface } from '@/components/layout/surface';
import { Text } from '@/components/text';
import { OutdatedSteps } from '@/screens/history/outdated-steps';
import { useResumeSession } from '@/screens/session/use-start-workout';
import { useAppSelector } from '@/state/store';
import { AfterTest } from './after-test';
import { Allowance } from './allowance';
import { DayActions, MissedWorkout } from './day-actions';
import { DayNotice } from './day-notice';
import { ExerciseList } from './exercise-list';
import { TodayFrame } from './today-frame';
import { useDay } from './use-day';
import { WaitingOffers } from './waiting-offers';

function OpenElsewhere({ logbook }: { logbook: Logbook }) {
  const logged = sessionElsewhere(logbook, useAppSelector(selectDeviceId));
  const resume = useResumeSession();
  if (!logged) return null;
  return (
    <Surface>
      <Row
        title={logged.session.name}
        subtitle="Open on another device"
        trailing={
          <Button compact kind="secondary" label="Continue here" onPress={() => resume(logged)} />
        }
      />
    </Surface>
  );
}

/** Today when no session is open here: the workout that is due, or the one that comes next. */
export function PlannedDay({ logbook }: { logbook: Logbook }) {
  const day = useDay(logbook);
  const { today, coaching, agenda, whole, preview, choices } = day;
  const { shown } = agenda;
  const exercises = preview?.exercises ?? [];
  return (
    <TodayFrame
      logbook={logbook}
      {...wordAgenda(
        agenda,
        preview?.day,
        today,
        shown && wordRound(logbook, roundFor(logbook, shown.workout.id, shown.date)),
      )}
      onChoose={day.choose}
      actions={<DayActions logbook={logbook} day={day} />}
    >
      <Column>
        <Allowance logbook={logbook} />
        <OpenElsewhere logbook={logbook} />
        <AfterTest logbook={logbook} />
        <OutdatedSteps logbook={logbook} />
        {coaching && <WaitingOffers logbook={logbook} />}
        {whole?.day.notice && (
          <DayNotice
            notice={whole.day.notice}
            skipReturn={choices.skipReturn}
            onChange={day.amend}
          />
        )}
        {exercises.length > 0 && <ExerciseList exercises={exercises} coaching={coaching} />}
        {preview && preview.day.dropped.length > 0 && (
          <Text variant="aside">{wordDropped(preview.day)}</Text>
        )}
        <MissedWorkout logbook={logbook} day={day} />
      </Column>
    </TodayFrame>
  );
}
