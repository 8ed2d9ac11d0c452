import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Dock } from '@/components/dock';
import { size } from '@/theme/tokens';

interface ExerciseFrameProps {
  /** A new one starts at the top. */
  pageKey: string;
  /** The header's height. It lies over the page, as the dock does. */
  top: number;
  lead: ReactNode;
  rows: readonly ReactNode[];
  /** The current row's number from 1, or 0 for none. */
  currentNumber: number;
  trail: ReactNode;
  dock: ReactNode;
}

const heightOf = ({ nativeEvent }: LayoutChangeEvent) => nativeEvent.layout.height;

/**
 * The page and the dock over it. The page stays still while its current row is clear of the dock,
 * which on most phones is always. When it has to move, the heading goes whole, never cut in half.
 * The measurements live here so that a new one redraws none of the content.
 */
export function ExerciseFrame({
  pageKey,
  top,
  lead,
  rows,
  currentNumber,
  trail,
  dock,
}: ExerciseFrameProps) {
  const page = useRef<ScrollView>(null);
  const view = useRef({ height: 0, offset: 0 });
  const [leadHeight, setLeadHeight] = useState(0);
  const [rowHeight, setRowHeight] = useState(0);
  const [dockHeight, setDockHeight] = useState(0);
  const animated = !useReducedMotion();

  useEffect(() => {
    if (view.current.offset > 0) page.current?.scrollTo({ y: 0, animated: false });
    view.current.offset = 0;
  }, [pageKey, leadHeight]);

  useEffect(() => {
    const room = view.current.height - top - dockHeight;
    const needed = leadHeight + currentNumber * rowHeight - room;
    if (currentNumber === 0 || room < rowHeight || needed <= view.current.offset + 1) return;
    view.current.offset = Math.max(needed, leadHeight);
    page.current?.scrollTo({ y: view.current.offset, animated });
  }, [pageKey, currentNumber, leadHeight, rowHeight, top, dockHeight, animated]);

  return (
    <>
      <ScrollView
        ref={page}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        scrollEventThrottle={100}
        onLayout={(event) => (view.current.height = heightOf(event))}
        onScroll={({ nativeEvent }) => (view.current.offset = nativeEvent.contentOffset.y)}
        contentContainerStyle={[styles.page, { paddingTop: top, paddingBottom: dockHeight }]}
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
