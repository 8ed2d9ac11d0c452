import {
  createContext,
  memo,
  use,
  useEffect,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Dock } from '@/components/layout/dock';
import { useSteadyHandler } from '@/components/controls/memo-pressable';
import { size, space } from '@/theme/tokens';

interface Contents {
  lead: ReactNode;
  rows: readonly ReactNode[];
  trail: ReactNode;
  dock: ReactNode;
}

interface ExerciseFrameProps extends Contents {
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

const ContentsContext = createContext<Contents | undefined>(undefined);

const Content = ({ part }: { part: keyof Contents }) => use(ContentsContext)?.[part];

type Measured = 'page' | 'lead' | 'rows' | 'dock';

interface ShellProps {
  pageRef: Ref<ScrollView>;
  paddingTop: number;
  paddingBottom: number;
  minHeight: number;
  onHeight: (part: Measured, height: number) => void;
}

/** Its contents come by context, so that a set redraws neither the scroll view nor the dock. */
const Shell = memo(function Shell({ pageRef, onHeight, ...room }: ShellProps) {
  const measure = (part: Measured) => (event: LayoutChangeEvent) =>
    onHeight(part, event.nativeEvent.layout.height);
  return (
    <>
      <ScrollView
        ref={pageRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onLayout={measure('page')}
        contentContainerStyle={[styles.page, room]}
      >
        <View onLayout={measure('lead')}>
          <Content part="lead" />
        </View>
        <View onLayout={measure('rows')}>
          <Content part="rows" />
        </View>
        <Content part="trail" />
      </ScrollView>
      <Dock onHeight={(height) => onHeight('dock', height)}>
        <Content part="dock" />
      </Dock>
    </>
  );
});

/**
 * The page and the dock over it. The page stays still while its current row is clear of the dock,
 * which on most phones is always. When it has to move, the heading goes whole, never cut in half.
 * The measurements live here so that a new one redraws none of the content.
 */
export function ExerciseFrame({ pageKey, top, keptInView, ...contents }: ExerciseFrameProps) {
  const page = useRef<ScrollView>(null);
  const [height, setHeight] = useState(0);
  const [leadHeight, setLeadHeight] = useState(0);
  const [rowHeight, setRowHeight] = useState(0);
  const [dockHeight, setDockHeight] = useState(0);
  const animated = !useReducedMotion();
  const onHeight = useSteadyHandler((part: Measured, measured: number) => {
    // In a browser the keyboard shortens the page, which is no reason to move it.
    if (part === 'page') setHeight(Math.max(height, measured));
    if (part === 'lead') setLeadHeight(measured);
    if (part === 'rows') setRowHeight(measured / Math.max(1, contents.rows.length));
    if (part === 'dock') setDockHeight(measured);
  });

  const hidden = top + leadHeight + keptInView * rowHeight - ROW_MARGIN - (height - dockHeight);
  const y = height > 0 && keptInView > 0 && hidden > 0 ? Math.max(hidden, leadHeight) : 0;
  useEffect(() => {
    const timer = setTimeout(() => page.current?.scrollTo({ y, animated }), MEASURING_MS);
    return () => clearTimeout(timer);
  }, [pageKey, y, animated]);

  return (
    <ContentsContext value={contents}>
      <Shell
        pageRef={page}
        paddingTop={top}
        paddingBottom={dockHeight}
        minHeight={height + y}
        onHeight={onHeight}
      />
    </ContentsContext>
  );
}

const styles = StyleSheet.create({ page: { paddingHorizontal: size.margin } });
