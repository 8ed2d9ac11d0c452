import { useMemo } from 'react';
import { useMarkdown } from 'react-native-marked';
import { Column } from '@/components/stack';
import { useTheme } from '@/theme/theme';
import { typography } from '@/theme/tokens';

/** A line never breaks inside `102.5 kg × 5`. */
const keptTogether = (text: string) =>
  text.replace(/(\d) (kg|lb|g|kcal)\b/g, '$1\u00a0$2').replace(/ × /g, '\u00a0×\u00a0');

export function Prose({ markdown }: { markdown: string }) {
  const { colors } = useTheme();
  const styles = useMemo(
    () => ({
      text: { ...typography.prose, color: colors.settled },
      paragraph: { paddingVertical: 0 },
    }),
    [colors],
  );
  return <Column gap="md">{useMarkdown(keptTogether(markdown), { styles })}</Column>;
}
