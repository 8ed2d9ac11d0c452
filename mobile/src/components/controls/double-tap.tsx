import { useEffect, useSyncExternalStore } from 'react';
import { View } from 'react-native';

/** Both phones allow 300 ms between the taps of a double tap, and the second has yet to lift. */
const DOUBLE_TAP_MS = 350;

/** How far a finger strays between the two. The next row's control is twice as far. */
const REACH = 24;

interface Spot {
  pageX: number;
  pageY: number;
}

let shielded: Spot | undefined;
const watchers = new Set<() => void>();

function shield(spot: Spot | undefined) {
  shielded = spot;
  watchers.forEach((watcher) => watcher());
}

function watch(watcher: () => void) {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

const isShielded = ({ pageX, pageY }: Spot) =>
  shielded && Math.max(Math.abs(pageX - shielded.pageX), Math.abs(pageY - shielded.pageY)) < REACH;

/**
 * A press handler that acts on the first tap of a double tap only. A control that `repeats` takes
 * both. A key or a screen reader has no spot, and always acts.
 */
export const onTap =
  (act: () => void, repeats = false) =>
  (event?: { nativeEvent: Partial<Spot> }) => {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (!pageX || !pageY) return act();
    // On a phone the second tap can land before the shield is drawn.
    if (isShielded({ pageX, pageY })) return;
    if (!repeats) shield({ pageX, pageY });
    act();
  };

/** Covers a tapped spot for a moment, whatever comes to lie there: a field or the system's tabs too. */
export function TapShield() {
  const spot = useSyncExternalStore(watch, () => shielded);
  useEffect(() => {
    if (!spot) return;
    const lift = () => void (shielded === spot && shield(undefined));
    const timer = setTimeout(lift, DOUBLE_TAP_MS);
    return () => {
      clearTimeout(timer);
      lift();
    };
  }, [spot]);
  if (!spot) return null;
  const frame = { left: spot.pageX - REACH, top: spot.pageY - REACH, padding: REACH };
  return <View collapsable={false} style={[{ position: 'absolute' }, frame]} />;
}
