import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { recordsSetIn } from '@tracker/domain/history/session-records';
import type { Logbook, LoggedSession, Performance } from '@tracker/domain/logbook/logbook';
import { unitOf } from '@tracker/domain/logbook/settings';
import type { SetKind, SetLog } from '@tracker/domain/schema/session';
import { deleteSession } from '@tracker/domain/session/ending';
import { formatSet } from '@tracker/domain/wording/loads';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Surface } from '@/components/surface';
import { Text } from '@/components/text';
import { goBack } from '@/components/top-bar';
import { SessionFigures } from '@/screens/summary/session-figures';
import { useToday } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useLogbook } from '@/state/logbook';
import { CorrectSetSheet } from './correct-set-sheet';
import { RecordStar } from './record-star';
import { wordSessionDay } from './session-day';

const KIND_NOTES: Record<SetKind, string | undefined> = {
  warmup: 'Warm-up',
  work: undefined,
  added: 'Added',
  drop: 'Drop set',
};

function noteOn({ kind, repsLeft }: SetLog) {
  const effort =
    repsLeft === undefined ? undefined : `${repsLeft}${repsLeft === 4 ? '+' : ''} left`;
  return KIND_NOTES[kind] ?? effort;
}

interface ExerciseSetsProps {
  logbook: Logbook;
  performance: Performance;
  recordSets: readonly SetLog[];
  onCorrect: (set: SetLog) => void;
}

function ExerciseSets({ logbook, performance, recordSets, onCorrect }: ExerciseSetsProps) {
  const { name, loading } = exerciseOf(logbook, performance.entry.exerciseId);
  const sets = performance.sets.filter(({ validated }) => validated);
  return (
    <Section
      quiet
      title={name}
      trailing={sets.length === 0 && <Text variant="aside">Skipped</Text>}
    >
      {sets.length > 0 && (
        <Surface>
          {sets.map((set) => (
            <Row
              key={set.id}
              title={
                <>
                  {formatSet(set, unitOf(logbook), loading)}{' '}
                  {recordSets.includes(set) && <RecordStar />}
                </>
              }
              accessory={<Text variant="aside">{noteOn(set)}</Text>}
              onPress={() => onCorrect(set)}
            />
          ))}
        </Surface>
      )}
    </Section>
  );
}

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
