import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { offerLabel } from '@tracker/domain/coach/wording/offers';
import { actionStateOf, type ActionState } from '@tracker/domain/coach/offers/action-state';
import type { ReportAction } from '@tracker/domain/schema/report';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Row } from '@/components/layout/row';
import { useAnswers, useWordingContext } from '@/screens/coach/use-coach';
import { useToday } from '@/state/clock';
import { useLogbook } from '@/state/logbook';
import { space } from '@/theme/tokens';
import { Answer, Apply, Outdated } from './answer';

function Control({ state, title }: { state: ActionState; title: string }) {
  const { accept, undo } = useAnswers();
  switch (state.kind) {
    case 'guidance':
      return null;
    case 'outdated':
      return <Outdated />;
    case 'answered': {
      const { decision, isUndoable } = state;
      const onUndo = isUndoable ? () => undo(decision) : undefined;
      return <Answer title={title} isApplied={decision.answer === 'accepted'} onUndo={onUndo} />;
    }
    case 'open':
      return <Apply title={title} onPress={() => accept(state.offer)} />;
  }
}

export function ActionRow({ action }: { action: ReportAction }) {
  const [logbook, today] = [useLogbook(), useToday()];
  const { accept } = useAnswers();
  const { title, lines, aim, offer } = action;
  const context = useWordingContext(exerciseOf(logbook, aim?.exerciseId ?? ''));
  const state = actionStateOf(logbook, action, today);
  const isPlanned = aim && logbook.tables.plannedExercise.has(aim.plannedId);
  const alternative = state.kind === 'open' && state.alternative;
  const taken =
    state.kind === 'answered' && state.decision.answer === 'accepted' && state.decision.offer;
  const instead =
    taken && taken.kind !== offer?.kind ? [`You chose: ${offerLabel(taken, context)}`] : [];

  return (
    <View>
      <Row
        title={title}
        subtitle={[...lines, ...instead].join('\n')}
        trailing={<Control state={state} title={title} />}
        onPress={isPlanned ? () => router.push(`/lift/${aim.plannedId}`) : undefined}
      />
      {alternative && (
        <Button
          compact
          kind="secondary"
          label={offerLabel(alternative.offer, context)}
          style={styles.alternative}
          onPress={() => accept(alternative.offer)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  alternative: { alignSelf: 'flex-start', marginTop: -space.sm, marginBottom: space.sm },
});
