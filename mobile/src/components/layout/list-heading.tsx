import { StyleSheet } from 'react-native';
import { space } from '@/theme/tokens';
import { Inline } from './stack';
import { Heading, Text } from '../text';

/** Heads a run of rows within one long list. */
export function ListHeading({ title, detail }: { title: string; detail?: string }) {
  return (
    <Inline spread style={styles.heading}>
      <Heading variant="aside">{title}</Heading>
      {detail && <Text variant="aside">{detail}</Text>}
    </Inline>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.xl, paddingBottom: space.sm } });
