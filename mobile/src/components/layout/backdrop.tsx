import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { createContext, use, type RefObject } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme/theme';
import { size } from '@/theme/tokens';

/** The content beneath. Android blurs only a view that it is given. */
export const BlurTargetContext = createContext<RefObject<View | null> | undefined>(undefined);

interface BackdropProps {
  /** Its colour in the Matte style. */
  fill?: 'page' | 'surface';
  radius?: number;
}

/** Fills its parent, behind a bar, a dock or a sheet: opaque in Matte, translucent in Glass. */
export function Backdrop({ fill = 'page', radius = 0 }: BackdropProps) {
  const { colors, scheme, isGlass } = useTheme();
  const target = use(BlurTargetContext);
  const frame = [styles.frame, { borderRadius: radius }];
  if (!isGlass) return <View style={[frame, { backgroundColor: colors[fill] }]} />;
  if (isLiquidGlassAvailable()) return <GlassView colorScheme={scheme} style={frame} />;
  const isBlurred = Platform.OS !== 'android' || target !== undefined;
  const backgroundColor = isBlurred ? colors.glassTint : colors.glassBar;
  return (
    <BlurView
      tint={scheme}
      intensity={60}
      blurTarget={target}
      blurMethod={target ? 'dimezisBlurView' : 'none'}
      style={frame}
    >
      <View
        style={[
          frame,
          radius ? styles.outline : styles.edges,
          { backgroundColor, borderColor: colors.glassEdge },
        ]}
      />
    </BlurView>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  outline: { borderWidth: size.hairline },
  edges: { borderTopWidth: size.hairline, borderBottomWidth: size.hairline },
});
