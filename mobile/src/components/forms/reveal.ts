import { createContext, use, type RefObject } from 'react';
import type { RefCallBack } from 'react-hook-form';
import type { ScrollView, TextInput, View } from 'react-native';

/** Clear of the top bar, with the field's label in view. */
const ROOM_ABOVE = 140;

/** React Native has this method and its web twin too, but its types lack it. */
type Scroller = ScrollView & { getInnerViewRef?: () => View | null };

/** What scrolls the page or the sheet that a field stands in. */
export const ScrollerContext = createContext<RefObject<Scroller | null> | undefined>(undefined);

/**
 * A ref for a field's control. A form that is refused focuses its first wrong field, which through
 * this also scrolls into view, so that the button never seems dead.
 */
export function useRevealingRef(register: RefCallBack) {
  const scroller = use(ScrollerContext);
  return (control: View | TextInput | null) => {
    if (!control) return;
    register({
      focus() {
        if ('isFocused' in control) control.focus();
        const content = scroller?.current?.getInnerViewRef?.();
        if (content)
          control.measureLayout(content, (_, top) =>
            scroller?.current?.scrollTo({ y: Math.max(0, top - ROOM_ABOVE) }),
          );
      },
    });
  };
}
