import { displayOf } from '@tracker/domain/logbook/settings';
import { PALETTES, STYLES, UNITS, type Display } from '@tracker/domain/schema/athlete';
import { Chips, type Option } from '@/components/controls/chips';
import { optionsOf } from '@/components/controls/options';
import { Section } from '@/components/layout/section';
import { Inline } from '@/components/layout/stack';
import { Surface } from '@/components/layout/surface';
import { Text } from '@/components/text';
import { useCommit } from '@/state/commit';
import { useLogbookSelector } from '@/state/logbook';
import { space } from '@/theme/tokens';

const STYLE_OPTIONS = optionsOf(STYLES, { glass: 'Glass', matte: 'Matte' });
const PALETTE_OPTIONS = optionsOf(PALETTES, { sand: 'Sand', night: 'Night' });
const UNIT_OPTIONS = optionsOf(UNITS, { kg: 'kg', lb: 'lb' });

type Choice = 'style' | 'palette' | 'weightUnit';

interface ChoiceRowProps<Name extends Choice> {
  name: Name;
  label: string;
  options: Option<Display[Name]>[];
}

function ChoiceRow<Name extends Choice>({ name, label, options }: ChoiceRowProps<Name>) {
  const commit = useCommit();
  const display = useLogbookSelector(displayOf);
  return (
    <Inline spread wrap style={{ paddingVertical: space.xs }}>
      <Text variant="item">{label}</Text>
      <Chips
        label={label}
        options={options}
        value={display[name]}
        onChange={(value) => commit([{ ...display, [name]: value }])}
      />
    </Inline>
  );
}

export function DisplaySection() {
  return (
    <Section quiet title="Display">
      <Surface>
        <ChoiceRow name="style" label="Style" options={STYLE_OPTIONS} />
        <ChoiceRow name="palette" label="Palette" options={PALETTE_OPTIONS} />
        <ChoiceRow name="weightUnit" label="Units" options={UNIT_OPTIONS} />
      </Surface>
    </Section>
  );
}
