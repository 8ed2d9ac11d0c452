import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { offerLabel } from '@tracker/domain/coach/wording/offers';
import { actionStateOf, type ActionState } from '@tracker/domain/reports/actions/state';
import type { ReportAction } from '@tracker/domain/schema/report';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Row } from '@/components/row';
import { Span } from '@/components/text';
import { useAnswers, useVoice } from '@/screens/coach/use-coach';
import { useToday } from '@/state/clock';
import { useLogbook } from '@/state/logbook';
import { space } from '@/theme/tokens';

function Control({ state, title }: { state: ActionState; title: string }) {
  const { accept, undo } = useAnswers();
  if (state.kind === 'open')
    return (
      <Button
        compact
        label="Apply"
        aria-label={`Apply: ${title}`}
        onPress={() => accept(state.offer)}
      />
    );
  if (state.kind !== 'answered' || !state.isUndoable) return null;
  return (
    <Button
      compact
      kind="secondary"
      label="Undo"
      aria-label={`Undo: ${title}`}
      onPress={() => undo(state.decision)}
    />
  );
}

export function ActionRow({ action }: { action: ReportAction }) {
  const [logbook, today] = [useLogbook(), useToday()];
  const { accept } = useAnswers();
  const { title, lines, aim, offer } = action;
  const voice = useVoice(exerciseOf(logbook, aim?.exerciseId ?? ''));
  const state = useMemo(() => actionStateOf(logbook, action, today), [logbook, action, today]);
  const isPlanned = aim && logbook.tables.plannedExercise.has(aim.plannedId);
  const alternative = state.kind === 'open' && state.alternative;

  function status() {
    if (state.kind === 'outdated')
      return <Span tone="settled">{'\nYour plan has moved on since'}</Span>;
    if (state.kind !== 'answered') return undefined;
    const { answer, offer: taken } = state.decision;
    if (answer === 'declined') return <Span tone="settled">{'\nDeclined'}</Span>;
    const other = taken.kind === offer?.kind ? '' : `: ${offerLabel(taken, voice)}`;
    return <Span tone="done">{`\nApplied${other}`}</Span>;
  }

  return (
    <View>
      <Row
        title={title}
        subtitle={
          <>
            {lines.join('\n')}
            {status()}
          </>
        }
        trailing={<Control state={state} title={title} />}
        onPress={isPlanned ? () => router.push(`/lift/${aim.plannedId}`) : undefined}
      />
      {alternative && (
        <Button
          compact
          kind="secondary"
          label={offerLabel(alternative, voice)}
          style={styles.alternative}
          onPress={() => accept(alternative)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  alternative: { alignSelf: 'flex-start', marginTop: -space.sm, marginBottom: space.sm },
});
