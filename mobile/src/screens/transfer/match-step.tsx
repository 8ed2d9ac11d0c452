import { useState, type ReactNode } from 'react';
import { exerciseOf } from '@tracker/domain/catalog/lookup';
import type { CustomExercise } from '@tracker/domain/schema/exercise';
import { canCountAs, type Choices, type Match } from '@tracker/domain/transfer/import/matches';
import { countOf } from '@tracker/domain/wording/numbers';
import { Chips } from '@/components/controls/chips';
import { Row } from '@/components/layout/row';
import { ListScreen } from '@/components/layout/screen';
import { Menu } from '@/components/overlays/menu';
import { ExercisePicker } from '@/screens/exercise-picker/exercise-picker';
import { useLogbook } from '@/state/logbook';

interface MatchStepProps {
  /** As they were before any choice, so that a row stays where it is. */
  matches: readonly Match[];
  choices: Choices;
  onChoose: (foundId: string, exerciseId: string) => void;
  onBack: () => void;
  footer: ReactNode;
}

export function MatchStep({ matches, choices, onChoose, onBack, footer }: MatchStepProps) {
  const logbook = useLogbook();
  const lists = {
    'Not matched': matches.filter(({ target }) => !target),
    Matched: matches.filter(({ target }) => target),
  };
  const tabs = (['Not matched', 'Matched'] as const).filter((name) => lists[name].length);
  const [tab, setTab] = useState(tabs[0] ?? 'Matched');
  const [asking, setAsking] = useState<CustomExercise>();
  const [picking, setPicking] = useState<CustomExercise>();

  const fateOf = ({ found, target, vetoed }: Match) => {
    const id = choices.get(found.id) ?? target?.id ?? found.id;
    if (id !== found.id) return `Counts as ${exerciseOf(logbook, id).name}`;
    return vetoed ? `Custom exercise. Its loads do not fit ${vetoed.name}` : 'Custom exercise';
  };
  return (
    <>
      <ListScreen
        title="Exercises"
        fact="What each name will count as"
        back="File"
        onBack={onBack}
        footer={footer}
        list={{
          data: lists[tab],
          extraData: choices,
          keyExtractor: ({ found }) => found.id,
          renderItem: ({ item }) => (
            <Row
              chevron
              title={item.found.name}
              subtitle={fateOf(item)}
              detail={countOf(item.sets, 'set')}
              onPress={() => setAsking(item.found)}
            />
          ),
        }}
      >
        <Chips
          tabs
          scroll
          label="Exercises"
          options={tabs.map((value) => ({ value, label: `${value} (${lists[value].length})` }))}
          value={tab}
          onChange={setTab}
        />
      </ListScreen>
      {asking && (
        <Menu
          title={asking.name}
          onClose={() => setAsking(undefined)}
          actions={[
            { label: 'Choose an exercise', onPress: () => setPicking(asking) },
            { label: 'Keep as a custom exercise', onPress: () => onChoose(asking.id, asking.id) },
          ]}
        />
      )}
      {picking && (
        <ExercisePicker
          title={picking.name}
          accepts={(exercise) => canCountAs(picking, exercise)}
          onPick={({ id }) => onChoose(picking.id, id)}
          onClose={() => setPicking(undefined)}
        />
      )}
    </>
  );
}
