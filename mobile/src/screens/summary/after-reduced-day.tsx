import { View } from 'react-native';
import type { Advice } from '@tracker/domain/coach/offers/advice';
import { work } from '@tracker/domain/coach/wording/phrases';
import { Row } from '@/components/layout/row';
import { Surface } from '@/components/layout/surface';
import { Text } from '@/components/text';
import { useWordingContext } from '@/screens/coach/use-coach';

function NextRow({ advice: { exercise, next, isDeloadNext } }: { advice: Advice }) {
  const context = useWordingContext(exercise);
  return (
    <View role="group" aria-label={exercise.name}>
      <Row
        title={exercise.name}
        value={work(next, context)}
        detail={isDeloadNext ? 'Deload' : undefined}
      />
    </View>
  );
}

/** Every lift has the same reason, so it is given once. */
export function AfterReducedDay({ advices }: { advices: readonly Advice[] }) {
  return (
    <>
      <Text variant="aside">After a reduced day the plan stays.</Text>
      <Surface>
        {advices.map((advice) => (
          <NextRow key={advice.planned.id} advice={advice} />
        ))}
      </Surface>
    </>
  );
}
