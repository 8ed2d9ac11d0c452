import { memo, useCallback, useLayoutEffect, useRef, type ComponentType } from 'react';

/** A handler that keeps its identity, and calls the one from the latest render. */
export function useSteadyHandler<Args extends unknown[]>(handler: (...args: Args) => void) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}

/** Like `memo`, but a new `onPress` alone redraws nothing, so callers may write it inline. */
export function memoPressable<Props extends { onPress: () => void }>(
  Control: ComponentType<Props>,
) {
  const Memoized: ComponentType<Props> = memo(Control);
  return function SteadyControl(props: Props) {
    const onPress = useSteadyHandler(() => props.onPress());
    return <Memoized {...props} onPress={onPress} />;
  };
}
