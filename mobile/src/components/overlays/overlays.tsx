import {
  Component,
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

type Layers = ReadonlyMap<string, ReactNode>;

const SetLayersContext = createContext<Dispatch<SetStateAction<Layers>>>(() => undefined);

export interface OverlaysProps {
  children: ReactNode;
  /** Over every sheet. */
  top: ReactNode;
}

/**
 * Stacks the sheets over the app, in the app's own window. A `Modal` is a window of its own: iOS
 * can freeze when two change at once, Android raises no keyboard in a new one, and toasts lie under it.
 */
export function Overlays({ children, top }: OverlaysProps) {
  const [layers, setLayers] = useState<Layers>(new Map());
  const stack = [['app', children] as const, ...layers];
  return (
    <GestureHandlerRootView>
      <SetLayersContext value={setLayers}>
        {stack.map(([id, content], level) => (
          <View
            key={id}
            collapsable={false}
            aria-hidden={level < layers.size}
            style={StyleSheet.absoluteFill}
          >
            {content}
          </View>
        ))}
      </SetLayersContext>
      {top}
    </GestureHandlerRootView>
  );
}

class Boundary extends Component<{ children: ReactNode; onError: (error: Error) => void }> {
  override state = { hasFailed: false };
  static getDerivedStateFromError = () => ({ hasFailed: true });
  override componentDidCatch = (error: Error) => this.props.onError(error);
  override render = () => (this.state.hasFailed ? null : this.props.children);
}

/** Draws its children in `Overlays`, so they get no context from their screen. Their errors go back to it. */
export function Layer({ children }: { children: ReactNode }) {
  const id = useId();
  const setLayers = use(SetLayersContext);
  const [error, setError] = useState<Error>();
  useLayoutEffect(() => {
    const content = <Boundary onError={setError}>{children}</Boundary>;
    setLayers((layers) => new Map(layers).set(id, content));
  }, [children, id, setLayers]);
  useLayoutEffect(
    () => () => setLayers((layers) => new Map([...layers].filter(([other]) => other !== id))),
    [id, setLayers],
  );
  if (error) throw error;
  return null;
}
