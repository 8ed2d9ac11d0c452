import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { recordsSetIn, slipsIn } from '@tracker/domain/analysis/records';
import type { Logbook, LoggedSession } from '@tracker/domain/logbook/logbook';
import type { SetLog } from '@tracker/domain/schema/session';
import { deleteSession } from '@tracker/domain/session/ending';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/controls/button';
import { Text } from '@/components/text';
import { Screen } from '@/components/layout/screen';
import { goBack } from '@/components/layout/top-bar';
import { SessionFigures } from '@/screens/summary/session-figures';
import { useToday } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useLogbook } from '@/state/logbook';
import { CorrectSetSheet } from './correct-set-sheet';
import { ExerciseSets } from './exercise-sets';
import { wordSessionDay } from './session-day';
import { Slips } from './slips';

function SessionDetail({ logbook, logged }: { logbook: Logbook; logged: LoggedSession }) {
  const commit = useCommit();
  const today = useToday();
  const [correcting, setCorrecting] = useState<SetLog>();
  const { session, performances } = logged;
  const recordSets = recordsSetIn(logbook, logged).map(({ set }) => set);

  const remove = () => {
    goBack();
    commit(deleteSession(logged), { undo: 'Session deleted' });
  };
  return (
    <Screen title={session.name} back="Back" fact={wordSessionDay(session, today)}>
      <SessionFigures logbook={logbook} logged={logged} />
      {session.note ? <Text tone="settled">{session.note}</Text> : null}
      <Slips days={slipsIn(logbook, logged)} namesExercise />
      {performances.map((performance) => (
        <ExerciseSets
          key={performance.entry.key}
          logbook={logbook}
          performance={performance}
          recordSets={recordSets}
          onCorrect={setCorrecting}
        />
      ))}
      <Button kind="destructive" label="Delete session" onPress={remove} />
      {correcting && (
        <CorrectSetSheet
          set={correcting}
          onLastSet={goBack}
          exercise={exerciseOf(logbook, correcting.exerciseId)}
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
