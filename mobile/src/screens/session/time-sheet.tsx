import { minutesLeft, trimToMinutes } from '@tracker/domain/session/day';
import { formatMinutes } from '@tracker/domain/wording/dates';
import { Menu } from '@/components/menu';
import { applyChanges } from '@tracker/domain/logbook/apply';
import { openRowsOf } from '@tracker/domain/session/rows';
import { countOf } from '@tracker/domain/wording/numbers';
import type { Change } from '@tracker/domain/schema/records';
import { useCommit } from '@/state/commit';
import type { Stage } from './stage';
import { useTurns } from './use-turns';

const CHOICES = [10, 15, 20, 30, 45, 60];

function wordWorkLeft({ logbook, logged }: Stage, changes: readonly Change[]) {
  const after = applyChanges(logbook, changes).openSessions.get(logged.session.id);
  const open = (after?.performances ?? []).map(openRowsOf).filter((rows) => rows.length > 0);
  return `${countOf(open.length, 'exercise')}, ${countOf(open.flat().length, 'set')}`;
}

/** Each choice shows what would be left. One that would change nothing cannot be chosen. */
export function TimeSheet({ stage, onClose }: { stage: Stage; onClose: () => void }) {
  const { logbook, logged, performance, place } = stage;
  const commit = useCommit();
  const { goOnFrom } = useTurns(place);
  const actions = CHOICES.map((minutes) => {
    const changes = trimToMinutes(logbook, logged, minutes);
    return {
      label: formatMinutes(minutes),
      subtitle: wordWorkLeft(stage, changes),
      disabled: changes.length === 0,
      onPress: () => {
        commit(changes, { undo: `Trimmed to ${formatMinutes(minutes)}` });
        goOnFrom(performance.entry.key);
      },
    };
  });
  const fact = `About ${formatMinutes(minutesLeft(logbook, logged))} to go`;
  return <Menu title="Time left" fact={fact} actions={actions} onClose={onClose} />;
}
