import { hasLiftedSet } from '@tracker/domain/logbook/sets';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LoggedSession } from '@tracker/domain/logbook/logbook';
import { wordRound } from '@tracker/domain/program/schedule/wording';
import { isIdle } from '@tracker/domain/session/ending';
import { Button } from '@/components/controls/button';
import { Empty } from '@/components/layout/empty';
import { AbandonSheet, IdleSheet } from '@/screens/session/ending/ending-sheets';
import { useEnding } from '@/screens/session/ending/use-ending';
import { AddExercise } from '@/screens/session/exercise/add-exercise';
import { ExercisePage } from '@/screens/session/exercise/exercise-page';
import { ExerciseStrip } from '@/screens/session/exercise/exercise-strip';
import { exerciseViewOf, lingeringOn } from '@/screens/session/exercise/exercise-view';
import { SetQuestion } from '@/screens/session/sets/set-question';
import { usePause } from '@/screens/session/sets/use-pause';
import { useKeepAwake } from '@/services/keep-awake';
import { useNow } from '@/state/clock';
import { useLogbook } from '@/state/logbook';
import { makeStyles } from '@/theme/theme';
import { size } from '@/theme/tokens';
import { useScreenState } from './screen-state';
import { SessionHeader } from './session-header';
import { useMarkResumed } from './use-resume-at-launch';
import { useOpenSession } from './use-start-workout';

function NoExercises({ logged, top }: { logged: LoggedSession; top: number }) {
  const [isAdding, setAdding] = useState(false);
  return (
    <View style={{ paddingTop: top, paddingHorizontal: size.margin }}>
      <Empty title="No exercises yet" message="Each starts from what you last lifted of it.">
        <Button label="Add exercise" onPress={() => setAdding(true)} />
      </Empty>
      {isAdding && <AddExercise logged={logged} onClose={() => setAdding(false)} />}
    </View>
  );
}

interface LiveSessionProps {
  logged: LoggedSession;
  hasEnded: boolean;
  onEnd: (logged: LoggedSession) => void;
}

function LiveSession({ logged, hasEnded, onEnd }: LiveSessionProps) {
  const styles = useStyles();
  const screenState = useScreenState(logged.session.id);
  const logbook = useLogbook();
  const view = exerciseViewOf(logbook, logged, screenState);
  const pause = usePause();
  const page = view && lingeringOn(pause.after, view);
  const ending = useEnding(logged.session.id, onEnd);
  const { at } = useNow();
  const { top } = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(top + 2 * size.target);
  const [isAbandoning, setAbandoning] = useState(false);
  const [staysOpen, setStaysOpen] = useState(false);
  useKeepAwake();
  useMarkResumed(logged.session.id);

  const isForgotten = isIdle(logged, at);
  const isFree = !hasEnded && !ending.question;
  const stay = () => {
    ending.stay();
    setAbandoning(false);
    setStaysOpen(true);
  };
  const askToAbandon = () => setAbandoning(true);
  const finish = hasLiftedSet(logged) ? ending.finish : askToAbandon;
  return (
    <View style={styles.screen}>
      <SessionHeader
        logged={logged}
        isIdle={isForgotten}
        week={wordRound(logbook, logged.session.round)}
        onAbandon={askToAbandon}
        onFinish={finish}
        onHeight={setHeaderHeight}
      >
        {page && (
          <ExerciseStrip
            logbook={page.logbook}
            logged={logged}
            shownKey={page.performance.entry.key}
          />
        )}
      </SessionHeader>
      {page ? (
        <ExercisePage {...{ view, page, pause, headerHeight }} onFinish={finish} />
      ) : (
        <NoExercises logged={logged} top={headerHeight} />
      )}
      {ending.question && (
        <SetQuestion
          logbook={logbook}
          typed={ending.question}
          onAnswer={ending.answer}
          onCancel={stay}
        />
      )}
      {isFree && isAbandoning && (
        <AbandonSheet logged={logged} ending={ending} onClose={() => setAbandoning(false)} />
      )}
      {isFree && !staysOpen && isForgotten && (
        <IdleSheet logged={logged} ending={ending} at={at} onClose={() => setStaysOpen(true)} />
      )}
    </View>
  );
}

export function SessionScreen() {
  const open = useOpenSession();
  // Still drawn while the next screen comes in.
  const [ended, setEnded] = useState<LoggedSession>();
  const logged = ended ?? open;
  if (!logged) return <Redirect href="/" />;
  return <LiveSession logged={logged} hasEnded={ended !== undefined} onEnd={setEnded} />;
}

const useStyles = makeStyles((colors) => ({ screen: { flex: 1, backgroundColor: colors.page } }));
