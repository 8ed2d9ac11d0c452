import { canUndo } from '@tracker/domain/coach/offers/decide';
import type { Decision } from '@tracker/domain/schema/decision';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/controls/button';
import { Icon } from '@/components/icon';
import { Inline } from '@/components/layout/stack';
import { Text } from '@/components/text';
import { useLogbookSelector } from '@/state/logbook';
import { size } from '@/theme/tokens';
import { useAnswers } from './use-coach';

interface AnsweredProps {
  decision: Decision;
  /** Whose offer it was, for a screen reader. */
  subject: string;
  /** What was answered, where the screen does not show it. */
  detail?: string;
  /** Where it stands for several answers. */
  onUndo?: () => void;
}

/** Stands where an offer's buttons stood, at their height, so that nothing moves under the thumb. */
export function Answered({ decision, subject, detail, onUndo }: AnsweredProps) {
  const { undo } = useAnswers();
  const isUndoable = useLogbookSelector((logbook) => canUndo(logbook, decision));
  const isAccepted = decision.answer === 'accepted';
  return (
    <Inline spread style={styles.line}>
      <Inline gap="xs" style={styles.answer}>
        {isAccepted && <Icon name="checkmark" size={17} tone="done" />}
        <Text variant="label" tone={isAccepted ? 'done' : 'caption'} style={styles.answer}>
          {(isAccepted ? 'Accepted' : 'Declined') + (detail ? `: ${detail}` : '')}
        </Text>
      </Inline>
      {isUndoable && (
        <Button
          compact
          kind="secondary"
          label="Undo"
          aria-label={`Undo for ${subject}`}
          onPress={onUndo ?? (() => undo(decision))}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ line: { minHeight: size.target }, answer: { flexShrink: 1 } });
