import { canUndo } from '@tracker/domain/coach/decide';
import type { Decision } from '@tracker/domain/schema/decision';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Inline } from '@/components/stack';
import { Text } from '@/components/text';
import { useLogbookSelector } from '@/state/logbook';
import { size } from '@/theme/tokens';
import { useAnswers } from './use-coach';

/** Stands where an offer's buttons stood, at their height, so that nothing moves under the thumb. */
export function Answered({ decision, subject }: { decision: Decision; subject: string }) {
  const { undo } = useAnswers();
  const isUndoable = useLogbookSelector((logbook) => canUndo(logbook, decision));
  const isAccepted = decision.answer === 'accepted';
  return (
    <Inline spread style={styles.line}>
      <Inline gap="xs">
        {isAccepted && <Icon name="checkmark" size={17} tone="done" />}
        <Text variant="label" tone={isAccepted ? 'done' : 'caption'}>
          {isAccepted ? 'Accepted' : 'Declined'}
        </Text>
      </Inline>
      {isUndoable && (
        <Button
          compact
          kind="secondary"
          label="Undo"
          aria-label={`Undo for ${subject}`}
          onPress={() => undo(decision)}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ line: { minHeight: size.target } });
