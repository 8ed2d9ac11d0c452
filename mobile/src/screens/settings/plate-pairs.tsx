import { StyleSheet } from 'react-native';
import { MAX_PAIRS, type Rack, type Unit } from '@tracker/domain/schema/athlete';
import { countOf } from '@tracker/domain/wording/numbers';
import { IconButton } from '@/components/controls/button';
import { Field } from '@/components/forms/field';
import { Row } from '@/components/layout/row';
import { Inline } from '@/components/layout/stack';
import { Surface } from '@/components/layout/surface';
import { Text } from '@/components/text';

type Pairs = NonNullable<Rack['pairs']>;

/** Where counting starts: most home gyms have a pair or two of a size. */
const FIRST_COUNT = 2;

function stepped(count: number | undefined, direction: 1 | -1) {
  if (count === undefined) return FIRST_COUNT;
  return count + direction > MAX_PAIRS ? undefined : count + direction;
}

interface PlatePairsProps {
  plates: readonly number[];
  unit: Unit;
  value: Pairs;
  onChange: (pairs: Pairs) => void;
}

export function PlatePairs({ plates, unit, value, onChange }: PlatePairsProps) {
  const step = (plate: number, direction: 1 | -1) => {
    const { [plate]: count, ...others } = value;
    const next = stepped(count, direction);
    return (
      <IconButton
        repeats
        icon={direction > 0 ? 'add' : 'remove'}
        label={`${direction > 0 ? 'More' : 'Fewer'} pairs of ${plate} ${unit}`}
        disabled={count === (direction > 0 ? undefined : 1)}
        onPress={() => onChange(next ? { ...others, [plate]: next } : others)}
      />
    );
  };
  return (
    <Field label="Pairs of each">
      <Surface>
        {plates.map((plate) => (
          <Row
            key={plate}
            title={`${plate} ${unit}`}
            trailing={
              <Inline gap="xs">
                {step(plate, -1)}
                <Text aria-live="polite" style={styles.count}>
                  {value[plate] ? countOf(value[plate], 'pair') : 'Plenty'}
                </Text>
                {step(plate, 1)}
              </Inline>
            }
          />
        ))}
      </Surface>
    </Field>
  );
}

const styles = StyleSheet.create({ count: { minWidth: 64, textAlign: 'center' } });
