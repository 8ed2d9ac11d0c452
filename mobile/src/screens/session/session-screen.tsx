import type { LoggedSession } from '@tracker/domain/logbook/logbook';
import { hasLiftedSet, isIdle } from '@tracker/domain/session/ending';
import { useKeepAwake } from 'expo-keep-awake';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/controls/button';
import { Empty } from '@/components/layout/empty';
import { useNow } from '@/state/clock';
import { useLogbook } from '@/state/logbook';
import { makeStyles } from '@/theme/theme';
import { size } from '@/theme/tokens';
import { AddExercise } from './exercise/add-exercise';
import { AbandonSheet, IdleSheet } from './ending/ending-sheets';
import { ExercisePage } from './exercise/exercise-page';
import { ExerciseStrip } from './exercise/exercise-strip';
import { useScreenState } from './screen-state';
import { SessionHeader } from './session-header';
import { lingeringOn, exerciseViewOf } from './exercise/exercise-view';
import { useEnding } from './ending/use-ending';
import { usePause } from './sets/use-pause';
import { useMarkResumed } from './use-resume-at-launch';
import { useOpenSession } from './use-start-workout';

function NoExercises({ logged, top }: { logged: LoggedSession; top: number }) {
  const [isAdding, setAdding] = useState(false);
  return (
    <View style={{ paddingTop: top, paddingHorizontal: size.margin }}>
      <Empty title={`${logged.session.name} has no exercises`}>
        <Button label="Add exercise" onPress={() => setAdding(true)} />
      </Empty>
      {isAdding && <AddExercise logged={logged} onClose={() => setAdding(false)} />}
    </View>
  );
}

interface LiveSessionProps {
  logged: LoggedSession;
  hasEnded: boolean;
  onEnd: () => void;
}

function LiveSession({ logged, hasEnded, onEnd }: LiveSessionProps) {
  const styles = useStyles();
  const screenState = useScreenState(logged.session.id);
  const view = exerciseViewOf(useLogbook(), logged, screenState);
  const pause = usePause();
  const page = view && lingeringOn(pause.after, view);
  const ending = useEnding(logged, screenState, onEnd);
  const { at } = useNow();
  const { top } = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(top + 2 * size.target);
  const [isAbandoning, setAbandoning] = useState(false);
  const [staysOpen, setStaysOpen] = useState(false);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useMarkResumed(logged.session.id);

  const askToAbandon = () => setAbandoning(true);
  const finish = hasLiftedSet(logged) ? ending.finish : askToAbandon;
  return (
    <View style={styles.screen}>
      <SessionHeader
        session={logged.session}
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
      {!hasEnded && isAbandoning && (
        <AbandonSheet logged={logged} ending={ending} onClose={() => setAbandoning(false)} />
      )}
      {!hasEnded && !staysOpen && isIdle(logged, at) && (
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
  return (
    <LiveSession logged={logged} hasEnded={ended !== undefined} onEnd={() => setEnded(logged)} />
  );
}

const useStyles = makeStyles((colors) => ({ screen: { flex: 1, backgroundColor: colors.page } }));
