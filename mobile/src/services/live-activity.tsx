import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  font,
  frame,
  labelsHidden,
  lineLimit,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import { createLiveActivity, type LiveActivityEnvironment } from 'expo-widgets';
import type { CardContent } from './session-card.types';

/** It runs in the widget's own process, from its source text, so it can use nothing else of the app. */
const layout = ({ title, detail, rest }: CardContent, { isStale }: LiveActivityEnvironment) => {
  'widget';
  const interval =
    rest && !isStale
      ? { lower: new Date(rest.startedAt), upper: new Date(rest.endsAt) }
      : undefined;
  // A timer takes all the width that it is offered.
  const clock = (size: number) => {
    const modifiers = [
      font({ size, weight: 'semibold' }),
      monospacedDigit(),
      multilineTextAlignment('trailing'),
      frame({ maxWidth: size * 3, alignment: 'trailing' }),
    ];
    if (interval) return <Text timerInterval={interval} countsDown modifiers={modifiers} />;
    return <Text modifiers={modifiers}>Go</Text>;
  };
  const card = (margin: number) => (
    <VStack spacing={8} modifiers={[padding({ all: margin })]}>
      <HStack>
        <VStack alignment="leading" spacing={2}>
          <Text modifiers={[font({ size: 17, weight: 'bold' }), lineLimit(1)]}>{title}</Text>
          <Text modifiers={[font({ size: 15 }), monospacedDigit()]}>{detail}</Text>
        </VStack>
        <Spacer />
        {rest && clock(34)}
      </HStack>
      {interval && (
        <ProgressView timerInterval={interval} countsDown modifiers={[labelsHidden()]} />
      )}
    </VStack>
  );
  const icon = <Image systemName="dumbbell.fill" />;
  return {
    banner: card(16),
    expandedBottom: card(4),
    compactLeading: icon,
    compactTrailing: rest && clock(15),
    minimal: icon,
  };
};

export const activities = createLiveActivity('Session', layout);
