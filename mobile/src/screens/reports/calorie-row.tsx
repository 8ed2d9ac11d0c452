import { setCalorieGoal } from '@tracker/domain/nutrition/goals';
import {
  calorieChangeState,
  undoCalorieChange,
  type CalorieChange,
} from '@tracker/domain/reports/calorie-change';
import type { Period } from '@tracker/domain/reports/periods';
import { Row } from '@/components/layout/row';
import { useToday } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useLogbook } from '@/state/logbook';
import { Answer, Apply, Outdated } from './answer';

interface CalorieRowProps {
  title: string;
  lines: string[];
  change: CalorieChange;
  period: Period;
}

export function CalorieRow({ title, lines, change, period }: CalorieRowProps) {
  const [logbook, today, commit] = [useLogbook(), useToday(), useCommit()];
  const controls = {
    open: <Apply title={title} onPress={() => commit(setCalorieGoal(logbook, today, change.to))} />,
    undoable: (
      <Answer title={title} isApplied onUndo={() => commit(undoCalorieChange(logbook, today))} />
    ),
    applied: <Answer title={title} isApplied />,
    outdated: <Outdated />,
  };
  const state = calorieChangeState(logbook, change, period, today);
  return <Row title={title} subtitle={lines.join('\n')} trailing={controls[state]} />;
}
