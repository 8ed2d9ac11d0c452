import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntrance } from '@/theme/motion';
import { makeStyles, OnSurfaceContext, sheetThemeOf, ThemeContext, useTheme } from '@/theme/theme';
import { radius, size, space } from '@/theme/tokens';
import { Backdrop } from '../layout/backdrop';
import { IconButton } from '../controls/button';
import { Column, Inline } from '../layout/stack';
import { Heading, Text } from '../text';

export interface SheetProps {
  visible?: boolean;
  onClose: () => void;
  title: string;
  fact?: ReactNode;
  /** Pinned under the scrolling body. */
  footer?: ReactNode;
  /** As tall as the screen allows, with a body that scrolls by itself, such as a list. */
  tall?: boolean;
  children?: ReactNode;
}

function Panel({ onClose, title, fact, footer, tall, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [fade, rise] = [useEntrance('fade'), useEntrance('rise')];
  const margins = {
    marginTop: insets.top + space.xl,
    marginBottom: Math.max(insets.bottom, space.sm),
  };
  return (
    <>
      <Animated.View style={[styles.scrim, fade]}>
        <Pressable aria-hidden tabIndex={-1} style={styles.fill} onPress={onClose} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.stage}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, tall && styles.fill, margins, rise]}
        >
          <Backdrop radius={radius.sheet} />
          <Inline style={styles.header}>
            <View style={styles.titles}>
              <Heading>{title}</Heading>
              {fact !== undefined && <Text variant="aside">{fact}</Text>}
            </View>
            <IconButton icon="close" label="Close" tone="caption" onPress={onClose} />
          </Inline>
          {tall ? (
            <View style={[styles.fill, styles.body]}>{children}</View>
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollView>
          )}
          {footer ? <Column style={styles.footer}>{footer}</Column> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

/** Detail over a screen. Its content is mounted only while it shows, so a form in it starts fresh. */
export function Sheet({ visible = true, ...props }: SheetProps) {
  const theme = useTheme();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <OnSurfaceContext value={false}>
            <ThemeContext value={sheetThemeOf(theme)}>
              <Panel {...props} />
            </ThemeContext>
          </OnSurfaceContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  stage: {
    flex: 1,
    justifyContent: 'flex-end',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    pointerEvents: 'box-none',
  },
  panel: { flexShrink: 1, marginHorizontal: space.sm, paddingBottom: size.margin },
  titles: { flex: 1, paddingTop: space.sm },
  header: {
    alignItems: 'flex-start',
    padding: space.md,
    paddingLeft: size.margin,
    paddingRight: space.sm,
  },
  body: { gap: space.lg, paddingHorizontal: size.margin },
  footer: { paddingTop: space.lg, paddingHorizontal: size.margin },
}));
