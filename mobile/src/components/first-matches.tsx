import { useState } from 'react';
import { Button } from './controls/button';

/** More than fit above a keyboard, and few enough to redraw with every key. */
const FIRST_MATCHES = 6;

/** How far past the screen a searched list is drawn. The first key has to clear all of it. */
const DRAW_DISTANCE = 100;

/** Props for a list of what was found. Once something is typed, the rest waits behind a button. */
export function useFirstMatches<Item>(found: readonly Item[], typed: string) {
  const [unfoldedFor, unfold] = useState('');
  const more = typed && typed !== unfoldedFor ? found.length - FIRST_MATCHES : 0;
  if (more <= 1) return { data: found, drawDistance: DRAW_DISTANCE };
  return {
    data: found.slice(0, FIRST_MATCHES),
    drawDistance: DRAW_DISTANCE,
    ListFooterComponent: (
      <Button kind="text" label={`Show ${more} more`} onPress={() => unfold(typed)} />
    ),
  };
}
