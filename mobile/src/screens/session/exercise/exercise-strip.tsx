import { clamp, sum } from '@tracker/domain/arithmetic';
import { exerciseOf } from '@tracker/domain/catalog/lookup';
import type { Logbook, LoggedSession, Performance } from '@tracker/domain/logbook/logbook';
import { liftedSets } from '@tracker/domain/logbook/sets';
import type { SessionEntry } from '@tracker/domain/schema/session';
import { pendingRowsOf } from '@tracker/domain/session/sets/rows';
import { useEffect, useRef, useState, type Dispatch, type SetStateAction } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '@/components/controls/chips';
import { Icon } from '@/components/icon';
import { useReducedMotion } from '@/theme/motion';
import { size, space } from '@/theme/tokens';
import { useSetScreenState } from '../screen-state';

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

function Tab({ sessionId, entry, name, state, selected, setWidths }: TabProps) {
  const setScreenState = useSetScreenState(sessionId);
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
        onPress={() => setScreenState({ entryKey: entry.key, setId: undefined })}
      />
      {entry.linkedToNext && <Icon name="link" size={16} tone="caption" />}
    </View>
  );
}

interface ExerciseStripProps {
  logbook: Logbook;
  logged: LoggedSession;
  shownKey: string;
}

/** The workout's index: every exercise, with a check on those that are done. */
export function ExerciseStrip({ logbook, logged, shownKey }: ExerciseStripProps) {
  const animated = !useReducedMotion();
  const strip = useRef<ScrollView>(null);
  const room = Math.min(useWindowDimensions().width, size.column) - 2 * size.margin;
  // Widths, because on the web a chip that only moves reports no new layout.
  const [widths, setWidths] = useState<Record<string, number>>({});
  const keys = logged.performances.map(({ entry }) => entry.key);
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
        {logged.performances.map((own) => (
          <Tab
            key={own.entry.key}
            sessionId={logged.session.id}
            entry={own.entry}
            name={exerciseOf(logbook, own.entry.exerciseId).name}
            state={stateOf(own)}
            selected={own.entry.key === shownKey}
            setWidths={setWidths}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: space.sm, paddingHorizontal: size.margin },
  item: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
