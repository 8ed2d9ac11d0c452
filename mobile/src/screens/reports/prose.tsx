import { unbroken } from '@tracker/domain/wording/text';
import { useMarkdown } from 'react-native-marked';
import { Column } from '@/components/layout/stack';
import { useTheme } from '@/theme/theme';
import { typography } from '@/theme/tokens';

export function Prose({ markdown }: { markdown: string }) {
  const { colors } = useTheme();
  const styles = {
    text: { ...typography.prose, color: colors.settled },
    paragraph: { paddingVertical: 0 },
  };
  return <Column gap="md">{useMarkdown(unbroken(markdown), { styles })}</Column>;
}
