import { clamp, sum } from '@tracker/domain/arithmetic';
import { exerciseOf } from '@tracker/domain/catalog/lookup';
import type { Logbook, Performance } from '@tracker/domain/logbook/logbook';
import { liftedSets } from '@tracker/domain/logbook/sets';
import type { SessionEntry } from '@tracker/domain/schema/session';
import { pendingRowsOf } from '@tracker/domain/session/rows';
import {
  memo,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type Dispatch,
  type SetStateAction,
} from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';
import { Chip } from '@/components/controls/chips';
import { Icon } from '@/components/icon';
import { useLogbookSelector } from '@/state/logbook';
import { size, space } from '@/theme/tokens';
import { useMove } from '../place';

const LONGEST_LABEL = 24;
/** How much of the exercise before stays in view. */
const LEAD = 72;

const MARKS = { done: 'checkmark', skipped: 'remove' } as const;

const shortened = (name: string) =>
  name.length > LONGEST_LABEL ? `${name.slice(0, LONGEST_LABEL - 1).trimEnd()}…` : name;

function stateOf(performance: Performance): keyof typeof MARKS | undefined {
  if (pendingRowsOf(performance).length > 0) return undefined;
  return liftedSets(performance).length > 0 ? 'done' : 'skipped';
}

interface TabProps {
  sessionId: string;
  entry: SessionEntry;
  name: string;
  state: ReturnType<typeof stateOf>;
  selected: boolean;
  setWidths: Dispatch<SetStateAction<Record<string, number>>>;
}

const Tab = memo(function Tab({ sessionId, entry, name, state, selected, setWidths }: TabProps) {
  const move = useMove(sessionId);
  const tone = selected ? 'page' : state === 'done' ? 'done' : 'caption';
  return (
    <View
      style={styles.item}
      onLayout={({ nativeEvent: { layout } }) =>
        setWidths((known) => ({ ...known, [entry.key]: layout.width }))
      }
    >
      <Chip
        role="tab"
        label={shortened(name)}
        aria-label={state ? `${name}, ${state}` : name}
        selected={selected}
        accessory={state && <Icon name={MARKS[state]} size={16} tone={tone} />}
        onPress={() => move({ entryKey: entry.key, setId: undefined })}
      />
      {entry.linkedToNext && <Icon name="link" size={16} tone="caption" />}
    </View>
  );
});

const tabsOf = (logbook: Logbook, sessionId: string) =>
  (logbook.openSessions.get(sessionId)?.performances ?? []).map((own) => ({
    entry: own.entry,
    name: exerciseOf(logbook, own.entry.exerciseId).name,
    state: stateOf(own),
  }));

type Tabs = ReturnType<typeof tabsOf>;

/** A session that has ended has no tabs, and keeps its last ones while the next screen comes in. */
const needNoRedraw = (shown: Tabs, next: Tabs) =>
  !next.length ||
  (shown.length === next.length && shown.every((tab, place) => shallowEqual(tab, next[place])));

interface ExerciseStripProps {
  sessionId: string;
  shownKey: string;
}

const Strip = memo(function Strip({
  sessionId,
  shownKey,
  tabs,
}: ExerciseStripProps & { tabs: Tabs }) {
  const animated = !useReducedMotion();
  const strip = useRef<ScrollView>(null);
  const room = Math.min(useWindowDimensions().width, size.column) - 2 * size.margin;
  // Widths, because on the web a chip that only moves reports no new layout.
  const [widths, setWidths] = useState<Record<string, number>>({});
  const keys = tabs.map(({ entry }) => entry.key);
  const before = keys.slice(0, Math.max(0, keys.indexOf(shownKey)));
  const offset = sum(before.map((key) => (widths[key] ?? 0) + space.sm));
  const x = Math.max(0, offset - clamp(room - (widths[shownKey] ?? 0), 0, LEAD));
  useEffect(() => {
    strip.current?.scrollTo({ x, animated });
  }, [x, animated]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View role="tablist" aria-label="Exercises" style={styles.chips}>
        {tabs.map((tab) => (
          <Tab
            key={tab.entry.key}
            {...tab}
            sessionId={sessionId}
            selected={tab.entry.key === shownKey}
            setWidths={setWidths}
          />
        ))}
      </View>
    </ScrollView>
  );
});

/** The workout's index: every exercise, with a check on those that are done. */
export const ExerciseStrip = memo(function ExerciseStrip(props: ExerciseStripProps) {
  const tabs = useLogbookSelector((logbook) => tabsOf(logbook, props.sessionId), needNoRedraw);
  return <Strip {...props} tabs={useDeferredValue(tabs)} />;
});

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: space.sm, paddingHorizontal: size.margin },
  item: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
