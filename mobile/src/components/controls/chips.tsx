import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useQuietFill, useTheme } from '@/theme/theme';
import { radius, size, space } from '@/theme/tokens';
import { LockBadge } from './lock-badge';
import { Text } from '../text';
import { Touchable } from './touchable';
import type { TouchableProps } from './touchable.shared';

interface ChipProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  selected: boolean;
  role?: 'radio' | 'checkbox' | 'tab';
  locked?: boolean;
  accessory?: ReactNode;
  /** Takes a share of its row's spare width, in place of fixed padding. */
  fill?: boolean;
}

export function Chip({
  label,
  selected,
  role = 'radio',
  locked,
  accessory,
  fill,
  ...props
}: ChipProps) {
  const { colors } = useTheme();
  const quiet = useQuietFill();
  const tone = selected ? 'page' : 'text';
  const state = role === 'tab' ? { 'aria-selected': selected } : { 'aria-checked': selected };
  return (
    <Touchable role={role} style={fill && styles.grow} {...state} {...props}>
      <View
        style={[
          styles.chip,
          fill && styles.tight,
          { backgroundColor: selected ? colors.text : quiet },
        ]}
      >
        <Text variant="label" tone={tone}>
          {label}
        </Text>
        {locked && <LockBadge tone={tone} />}
        {accessory}
      </View>
    </Touchable>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  /** What a screen reader says, where the label is short for it. */
  spoken?: string;
  locked?: boolean;
}

interface GroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  /** One line that scrolls from edge to edge, in place of wrapping. */
  scroll?: boolean;
  /** The chips share one row from margin to margin. */
  fill?: boolean;
}

function Group({ scroll, ...props }: ViewProps & { scroll?: boolean }) {
  if (!scroll) return <View style={[styles.group, styles.wrap]} {...props} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      <View style={[styles.group, styles.stripContent]} {...props} />
    </ScrollView>
  );
}

interface ChipsProps<Value> extends GroupProps<Value> {
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** The chips switch what the screen shows. */
  tabs?: boolean;
}

/** A choice of one. */
export function Chips<Value>({
  label,
  options,
  scroll,
  value,
  onChange,
  tabs,
  fill,
}: ChipsProps<Value>) {
  return (
    <Group role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} scroll={scroll}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={tabs ? 'tab' : 'radio'}
          label={option.label}
          aria-label={option.spoken}
          locked={option.locked}
          fill={fill}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Group>
  );
}

interface MultiChipsProps<Value> extends GroupProps<Value> {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** A choice of any number, reported in the order of the options. */
export function MultiChips<Value>({
  label,
  options,
  scroll,
  fill,
  values,
  onChange,
}: MultiChipsProps<Value>) {
  const toggle = (toggled: Value) =>
    onChange(
      options
        .map(({ value }) => value)
        .filter((value) => values.includes(value) !== (value === toggled)),
    );
  return (
    <Group role="group" aria-label={label} scroll={scroll}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="checkbox"
          label={option.label}
          aria-label={option.spoken}
          fill={fill}
          selected={values.includes(option.value)}
          onPress={() => toggle(option.value)}
        />
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.chip,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
  },
  grow: { flexGrow: 1 },
  tight: { paddingHorizontal: space.xs },
  group: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -size.margin },
  stripContent: { paddingHorizontal: size.margin },
});
