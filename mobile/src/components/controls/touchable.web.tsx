import type { KeyboardEvent } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';
import { dimmed } from '@/theme/motion';
import { onTap } from './double-tap';
import { looks, type TouchableProps } from './touchable.shared';

// A button is laid out as a `View` is, under any style that it is given.
const rules = new CSSStyleSheet();
rules.replaceSync(`
  button {
    position: relative; z-index: 0; box-sizing: border-box;
    display: flex; flex-direction: column; align-items: stretch; align-content: flex-start;
    flex-shrink: 0; margin: 0; padding: 0; border: 0 solid; background: none;
    touch-action: manipulation;
  }
  button:enabled { cursor: pointer }
  button:enabled:active { opacity: ${dimmed.pressed} }
`);
document.adoptedStyleSheets.push(rules);

/** A browser clicks again for as long as Enter is held. */
const actOnce = (event: KeyboardEvent) =>
  event.key === 'Enter' && event.repeat && event.preventDefault();

/** The browser's own button. A `Pressable` redraws for each hover, focus and press, before it acts. */
export function Touchable({ style, disabled, onPress, repeats, ...props }: TouchableProps) {
  return createElement('button', {
    role: 'button',
    // It becomes the button's `disabled` too.
    'aria-disabled': disabled,
    onClick: onTap(onPress, repeats),
    onKeyDown: actOnce,
    style: [looks.target, style, disabled && looks.disabled],
    ...props,
  });
}
