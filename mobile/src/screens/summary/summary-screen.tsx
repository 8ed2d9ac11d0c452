import { slipsIn } from '@tracker/domain/analysis/records';
import { router, useLocalSearchParams } from 'expo-router';
import { Button } from '@/components/controls/button';
import { Screen } from '@/components/layout/screen';
import { OutdatedSteps } from '@/screens/history/outdated-steps';
import { OutsideThePlan } from '@/screens/history/outside-the-plan';
import { Slips } from '@/screens/history/slips';
import { useReopen } from '@/screens/session/use-start-workout';
import { useLogbook } from '@/state/logbook';
import { Achievements } from './achievements';
import { LiftedExercises } from './lifted-exercises';
import { NextTime } from './next-time';
import { SessionFigures } from './session-figures';

export function SummaryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const logbook = useLogbook();
  const logged = logbook.history.byId.get(id);
  const reopen = useReopen(logged);
  const done = <Button kind="done" label="Done" onPress={() => router.dismissTo('/')} />;
  if (!logged) return <Screen title="No such session" footer={done} />;

  const { name, status } = logged.session;
  return (
    <Screen title={status === 'completed' ? `${name} done` : `${name}, partial`} footer={done}>
      <SessionFigures logbook={logbook} logged={logged} />
      <Achievements logbook={logbook} logged={logged} />
      <Slips days={slipsIn(logbook, logged)} namesExercise />
      <OutdatedSteps logbook={logbook} among={logged.performances} />
      <OutsideThePlan logbook={logbook} logged={logged} />
      <NextTime logbook={logbook} sessionId={id} />
      <LiftedExercises logbook={logbook} logged={logged} />
      {reopen && (
        <Button kind="text" label="Resume session" onPress={() => reopen({ replace: true })} />
      )}
    </Screen>
  );
}
