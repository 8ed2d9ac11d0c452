import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Dock } from '@/components/layout/dock';
import { useReducedMotion } from '@/theme/motion';
import { size, space } from '@/theme/tokens';

interface ExerciseFrameProps {
  lead: ReactNode;
  rows: readonly ReactNode[];
  trail: ReactNode;
  dock: ReactNode;
  /** A new one starts at the top. */
  pageKey: string;
  /** The header's height. It lies over the page, as the dock does. */
  top: number;
  /** The number from 1 of the row that the dock must not cover, or 0 for none. */
  keptInView: number;
}

/** The air under a row's check, which the dock may cover. */
const ROW_MARGIN = space.xs;

/** Measurements arrive one by one, and only the last of them is worth a move. */
const MEASURING_MS = 100;

const heightOf = (event: LayoutChangeEvent) => event.nativeEvent.layout.height;

/**
 * The page and the dock over it. The page stays still while its current row is clear of the dock,
 * which on most phones is always. When it has to move, the heading goes whole, never cut in half.
 * The measurements live here so that a new one redraws none of the content.
 */
export function ExerciseFrame(props: ExerciseFrameProps) {
  const { pageKey, top, keptInView, lead, rows, trail, dock } = props;
  const page = useRef<ScrollView>(null);
  const [height, setHeight] = useState(0);
  const [leadHeight, setLeadHeight] = useState(0);
  const [rowHeight, setRowHeight] = useState(0);
  const [dockHeight, setDockHeight] = useState(0);
  const animated = !useReducedMotion();

  const hidden = top + leadHeight + keptInView * rowHeight - ROW_MARGIN - (height - dockHeight);
  const y = height > 0 && keptInView > 0 && hidden > 0 ? Math.max(hidden, leadHeight) : 0;
  useEffect(() => {
    const timer = setTimeout(() => page.current?.scrollTo({ y, animated }), MEASURING_MS);
    return () => clearTimeout(timer);
  }, [pageKey, y, animated]);

  return (
    <>
      <ScrollView
        ref={page}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // In a browser the keyboard shortens the page, which is no reason to move it.
        onLayout={(event) => setHeight(Math.max(height, heightOf(event)))}
        contentContainerStyle={[
          styles.page,
          { paddingTop: top, paddingBottom: dockHeight, minHeight: height + y },
        ]}
      >
        <View onLayout={(event) => setLeadHeight(heightOf(event))}>{lead}</View>
        <View onLayout={(event) => setRowHeight(heightOf(event) / Math.max(1, rows.length))}>
          {rows}
        </View>
        {trail}
      </ScrollView>
      <Dock onHeight={setDockHeight}>{dock}</Dock>
    </>
  );
}

const styles = StyleSheet.create({ page: { paddingHorizontal: size.margin } });
