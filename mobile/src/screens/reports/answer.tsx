import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Text } from '@/components/text';

export function Apply({ title, onPress }: { title: string; onPress: () => void }) {
  return <Button compact label="Apply" aria-label={`Apply: ${title}`} onPress={onPress} />;
}

export function Outdated() {
  return <Text variant="aside">Out of date</Text>;
}

interface AnswerProps {
  title: string;
  isApplied: boolean;
  onUndo?: () => void;
}

/** Stacked, to fit where Apply stood. */
export function Answer({ title, isApplied, onUndo }: AnswerProps) {
  return (
    <View style={styles.answer}>
      <Text variant="label" tone={isApplied ? 'done' : 'caption'}>
        {isApplied ? 'Applied' : 'Declined'}
      </Text>
      {onUndo && (
        <Button
          compact
          kind="secondary"
          label="Undo"
          aria-label={`Undo: ${title}`}
          onPress={onUndo}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ answer: { alignItems: 'center' } });
