import { recordsSetIn, slipsIn } from '@tracker/domain/analysis/records';
import type { Logbook, LoggedSession } from '@tracker/domain/logbook/logbook';
import type { SetLog } from '@tracker/domain/schema/session';
import {
  hasRoomForExercise,
  lateExerciseOf,
  lateSetOf,
  removeExercise,
  type LateSet,
} from '@tracker/domain/session/corrections/amend';
import { deleteSession } from '@tracker/domain/session/ending';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, useState } from 'react';
import { Button } from '@/components/controls/button';
import { Text } from '@/components/text';
import { Screen } from '@/components/layout/screen';
import { goBack } from '@/components/layout/top-bar';
import { ExercisePicker } from '@/screens/exercise-picker/exercise-picker';
import { SessionFigures } from '@/screens/summary/session-figures';
import { useToday } from '@/state/clock';
import { useLogbook, useReadLogbook } from '@/state/logbook';
import { ExerciseSets } from './exercise-sets';
import { OutdatedSteps } from './outdated-steps';
import { OutsideThePlan } from './outside-the-plan';
import { wordSessionDay } from './session-day';
import { SessionMenu } from './session-menu';
import { AddSetSheet, CorrectSetSheet } from './set-sheets';
import { Slips } from './slips';
import { useAmend } from './use-amend';

function SessionDetail({ logbook, logged }: { logbook: Logbook; logged: LoggedSession }) {
  const { session, performances } = logged;
  const amend = useAmend(session.id, goBack);
  const today = useToday();
  // Read at the tap, since the exercise may have been created in the picker.
  const readLogbook = useReadLogbook();
  const [correcting, setCorrecting] = useState<SetLog>();
  const [adding, setAdding] = useState<LateSet>();
  const [isPicking, setPicking] = useState(false);
  const recordSets = recordsSetIn(logbook, logged).map(({ set }) => set);

  return (
    <Screen
      title={session.name}
      back="Back"
      fact={wordSessionDay(session, today)}
      action={<SessionMenu logbook={logbook} logged={logged} />}
    >
      <SessionFigures logbook={logbook} logged={logged} />
      {session.note ? <Text tone="settled">{session.note}</Text> : null}
      <Slips days={slipsIn(logbook, logged)} namesExercise />
      {performances.map((performance) => (
        <Fragment key={performance.entry.key}>
          <ExerciseSets
            {...{ logbook, performance, recordSets }}
            onCorrect={setCorrecting}
            onAdd={() => setAdding(lateSetOf(performance))}
            onRemove={() => amend(removeExercise(performance), 'Exercise removed')}
          />
          <OutdatedSteps logbook={logbook} among={[performance]} />
        </Fragment>
      ))}
      {hasRoomForExercise(logged) && (
        <Button kind="secondary" label="Add exercise" onPress={() => setPicking(true)} />
      )}
      <OutsideThePlan logbook={logbook} logged={logged} />
      <Button
        kind="destructive"
        label="Delete session"
        onPress={() => amend(deleteSession(logged))}
      />
      <ExercisePicker
        visible={isPicking}
        title="Add exercise"
        onPick={({ id }) => setAdding(lateExerciseOf(readLogbook(), logged, id))}
        onClose={() => setPicking(false)}
      />
      {adding && <AddSetSheet {...adding} onClose={() => setAdding(undefined)} />}
      {correcting && (
        <CorrectSetSheet
          set={correcting}
          onLastSet={goBack}
          onClose={() => setCorrecting(undefined)}
        />
      )}
    </Screen>
  );
}

export function SessionDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const logbook = useLogbook();
  const logged = logbook.history.byId.get(id);
  return logged ? (
    <SessionDetail logbook={logbook} logged={logged} />
  ) : (
    <Screen title="No such session" back="Back" />
  );
}
