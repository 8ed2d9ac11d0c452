import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '@/components/layout/insets';

const ROW_HEIGHT = 67;
/** The title, the week, the fold's own row, the buttons and the rings. */
const HEIGHT_AROUND = 435;
const FEWEST_ROWS = 2;

/**
 * How many of a workout's exercises to list, so that Start and the rings stay on the screen. It
 * begins with what a plain day has room for, and gives up rows if the page turns out longer.
 */
export function useFold(workoutId: string | undefined, count: number) {
  const { height, fontScale } = useWindowDimensions();
  const room = height - useSafeAreaInsets().top - useBottomInset();
  const rowHeight = ROW_HEIGHT * fontScale;
  const page = `${workoutId} ${count} ${room}`;
  const [fitted, setFitted] = useState<{ page: string; rows: number }>();
  const [unfoldedPage, setUnfoldedPage] = useState<string>();

  const guess = Math.floor((room - HEIGHT_AROUND) / rowHeight);
  // A fold over one exercise would save nothing, so the last row is the exercise itself.
  const rows = Math.min(
    count - 1,
    Math.max(FEWEST_ROWS, fitted?.page === page ? fitted.rows : guess),
  );
  const canFold = rows < count - 1;
  const isUnfolded = canFold && unfoldedPage === page;
  return {
    listed: canFold && !isUnfolded ? rows : count,
    canFold,
    toggle: () => setUnfoldedPage(isUnfolded ? undefined : page),
    onOverflow(excess: number) {
      // Rounded down, since rows that wrap are taller. The next layout tells if more have to go.
      const surplus = Math.max(1, Math.floor(excess / rowHeight));
      if (!isUnfolded && rows > FEWEST_ROWS) setFitted({ page, rows: rows - surplus });
    },
  };
}

export type Fold = ReturnType<typeof useFold>;
