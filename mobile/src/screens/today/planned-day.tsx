import { selectDeviceId } from '@tracker/client/selectors';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { sessionElsewhere } from '@tracker/domain/session/resume';
import type { DayChoices } from '@tracker/domain/session/start';
import { sessionsLeft } from '@tracker/domain/tiers';
import { agendaOf } from '@tracker/domain/today/agenda';
import { previewOf } from '@tracker/domain/today/preview';
import { wordAgenda, wordDropped, wordMissed } from '@tracker/domain/today/wording';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { Row } from '@/components/row';
import { Column, Inline } from '@/components/stack';
import { Surface } from '@/components/surface';
import { Text } from '@/components/text';
import { useResumeSession } from '@/screens/session/use-start-workout';
import { now, useToday } from '@/state/clock';
import { useFeature } from '@/state/feature';
import { useAppSelector } from '@/state/store';
import { AnotherWorkout, ShortOfTime } from './day-menus';
import { DayNotice } from './day-notice';
import { ExerciseList } from './exercise-list';
import { StartButtons } from './start-buttons';
import { TodayFrame } from './today-frame';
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
  const today = useToday();
  const coaching = useFeature('progression').allowed;
  const mayTrain = sessionsLeft(logbook, now().at) > 0;
  const [{ chosenId, ...choices }, setChoices] = useState<DayChoices & { chosenId?: string }>({});
  const { minutes, skipReturn } = choices;
  const choose = (workoutId: string) => setChoices({ chosenId: workoutId });
  const amend = (choice: DayChoices) => setChoices({ chosenId, ...choices, ...choice });

  const agenda = useMemo(() => agendaOf(logbook, today, chosenId), [logbook, today, chosenId]);
  const { shown, isDue, missed } = agenda;
  const whole = useMemo(
    () => shown && previewOf(logbook, shown, today, { coaching }),
    [logbook, shown, today, coaching],
  );
  const preview =
    shown && (minutes ?? skipReturn)
      ? previewOf(logbook, shown, today, { ...choices, coaching })
      : whole;

  return (
    <TodayFrame logbook={logbook} {...wordAgenda(agenda, preview?.day, today)} onChoose={choose}>
      <Column>
        <OpenElsewhere logbook={logbook} />
        {coaching && <WaitingOffers logbook={logbook} />}
        {whole?.day.notice && (
          <DayNotice notice={whole.day.notice} skipReturn={skipReturn} onChange={amend} />
        )}
        {preview && preview.exercises.length > 0 && (
          <ExerciseList key={shown?.workout.id} exercises={preview.exercises} />
        )}
        {preview && preview.day.dropped.length > 0 && (
          <Text variant="aside">{wordDropped(preview.day)}</Text>
        )}
      </Column>
      <Column>
        {!shown ? (
          <Button label="Plan the week" onPress={() => router.navigate('/program')} />
        ) : whole?.exercises.length ? (
          <StartButtons
            logbook={logbook}
            workout={shown.workout}
            choices={choices}
            emphasis={isDue ? 'due' : missed ? 'missed' : 'preview'}
          />
        ) : (
          <Button
            label="Add exercises"
            onPress={() => router.push(`/workout/${shown.workout.id}`)}
          />
        )}
        {isDue && missed && mayTrain && (
          <Row
            title={missed.workout.name}
            subtitle={wordMissed(missed, today)}
            trailing={
              <Button
                compact
                kind="secondary"
                label="Do it today"
                onPress={() => choose(missed.workout.id)}
              />
            }
          />
        )}
        <Inline wrap style={styles.options}>
          {whole && (isDue || missed) && (
            <ShortOfTime
              fullMinutes={whole.day.minutes}
              minutes={minutes}
              onChange={(available) => amend({ minutes: available })}
            />
          )}
          <AnotherWorkout logbook={logbook} onChoose={choose} />
        </Inline>
      </Column>
    </TodayFrame>
  );
}

const styles = StyleSheet.create({ options: { justifyContent: 'space-evenly' } });
