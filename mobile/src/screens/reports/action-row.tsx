import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { offerLabel } from '@tracker/domain/coach/wording/offers';
import { actionStateOf, type ActionState } from '@tracker/domain/reports/actions/state';
import type { ReportAction } from '@tracker/domain/schema/report';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Row } from '@/components/layout/row';
import { Text } from '@/components/text';
import { useAnswers, useWordingContext } from '@/screens/coach/use-coach';
import { useToday } from '@/state/clock';
import { useLogbook } from '@/state/logbook';
import { space } from '@/theme/tokens';

interface ControlProps<State = ActionState> {
  state: State;
  title: string;
}

/** Stacked, to fit where Apply stood. */
function Answer({ state, title }: ControlProps<Extract<ActionState, { kind: 'answered' }>>) {
  const { undo } = useAnswers();
  const { decision, isUndoable } = state;
  const isApplied = decision.answer === 'accepted';
  return (
    <View style={styles.answer}>
      <Text variant="label" tone={isApplied ? 'done' : 'caption'}>
        {isApplied ? 'Applied' : 'Declined'}
      </Text>
      {isUndoable && (
        <Button
          compact
          kind="secondary"
          label="Undo"
          aria-label={`Undo: ${title}`}
          onPress={() => undo(decision)}
        />
      )}
    </View>
  );
}

function Control({ state, title }: ControlProps) {
  const { accept } = useAnswers();
  switch (state.kind) {
    case 'guidance':
      return null;
    case 'outdated':
      return <Text variant="aside">Out of date</Text>;
    case 'answered':
      return <Answer state={state} title={title} />;
    case 'open':
      return (
        <Button
          compact
          label="Apply"
          aria-label={`Apply: ${title}`}
          onPress={() => accept(state.offer)}
        />
      );
  }
}

export function ActionRow({ action }: { action: ReportAction }) {
  const [logbook, today] = [useLogbook(), useToday()];
  const { accept } = useAnswers();
  const { title, lines, aim, offer } = action;
  const context = useWordingContext(exerciseOf(logbook, aim?.exerciseId ?? ''));
  const state = useMemo(() => actionStateOf(logbook, action, today), [logbook, action, today]);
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
          label={alternative.label}
          style={styles.alternative}
          onPress={() => accept(alternative.offer)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { alignItems: 'center' },
  alternative: { alignSelf: 'flex-start', marginTop: -space.sm, marginBottom: space.sm },
});
