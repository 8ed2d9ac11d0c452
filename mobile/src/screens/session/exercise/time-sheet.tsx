import { applyChanges } from '@tracker/domain/logbook/apply';
import { minutesLeft, trimToMinutes } from '@tracker/domain/session/targets/short-of-time';
import { wordWorkLeft } from '@tracker/domain/session/wording/wording';
import { formatMinutes } from '@tracker/domain/wording/dates';
import { Menu } from '@/components/overlays/menu';
import { useRevise } from '@/screens/session/use-revise';
import type { ExerciseView } from './exercise-view';
import { useTurns } from './use-turns';

const CHOICES = [10, 15, 20, 30, 45, 60];

/** Each choice shows what would be left. One that would change nothing cannot be chosen. */
export function TimeSheet({ view, onClose }: { view: ExerciseView; onClose: () => void }) {
  const { logbook, logged, performance, screenState } = view;
  const revise = useRevise(screenState.sessionId);
  const { goOnFrom } = useTurns(screenState.sessionId);
  const actions = CHOICES.map((minutes) => {
    const changes = trimToMinutes(logbook, logged, minutes);
    return {
      label: formatMinutes(minutes),
      subtitle: wordWorkLeft(applyChanges(logbook, changes), logged.session.id),
      disabled: changes.length === 0,
      onPress: () => {
        revise(changes, `Trimmed to ${formatMinutes(minutes)}`);
        goOnFrom(performance.entry.key);
      },
    };
  });
  const fact = `About ${formatMinutes(minutesLeft(logbook, logged))} to go`;
  return <Menu title="Time left" fact={fact} actions={actions} onClose={onClose} />;
}
