import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { Inline } from '@/components/layout/stack';
import { Text } from '@/components/text';
import { useTheme } from '@/theme/theme';
import { size, space } from '@/theme/tokens';

interface AnswerSliderProps {
  label: string;
  /** The words at 1 and at 5. */
  ends: readonly [string, string];
  value: number | undefined;
  onChange: (value: number) => void;
}

const MIDDLE = 3;

/** From 1 to 5. Until it is touched its thumb rests grey in the middle, and it has no value. */
export function AnswerSlider({ label, ends: [low, high], value, onChange }: AnswerSliderProps) {
  const { colors } = useTheme();
  const isSet = value !== undefined;
  const answer = isSet ? `${value} of 5` : 'Not set';
  return (
    <View style={styles.question}>
      <Inline spread>
        <Text variant="item">{label}</Text>
        <Text variant="item" tone={isSet ? 'text' : 'caption'}>
          {answer}
        </Text>
      </Inline>
      <Slider
        aria-valuetext={answer}
        // The native slider is handed its props as they are, and knows no aria- ones.
        accessibilityLabel={label}
        accessibilityValue={{ text: answer }}
        style={styles.slider}
        minimumValue={1}
        maximumValue={5}
        step={1}
        tapToSeek
        value={value ?? MIDDLE}
        onValueChange={onChange}
        // Choosing the middle moves nothing, so only the release tells of it.
        onSlidingComplete={onChange}
        minimumTrackTintColor={isSet ? colors.text : colors.hairline}
        maximumTrackTintColor={colors.hairline}
        thumbTintColor={isSet ? colors.text : colors.caption}
      />
      <Inline spread style={styles.ends}>
        <Text variant="aside">{low}</Text>
        <Text variant="aside">{high}</Text>
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  question: { paddingBottom: space.sm },
  // The track is thin within its 44 points, so the words move up to it.
  slider: { height: size.target, marginTop: -space.xs },
  ends: { marginTop: -space.sm, pointerEvents: 'none' },
});
