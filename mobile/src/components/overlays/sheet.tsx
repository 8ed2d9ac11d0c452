import { useIsFocused } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles, OnSurfaceContext, sheetThemeOf, ThemeContext, useTheme } from '@/theme/theme';
import { radius, size, space } from '@/theme/tokens';
import { IconButton } from '../controls/button';
import { ScrollerContext } from '../forms/reveal';
import { Column, Inline } from '../layout/stack';
import { Heading, Text } from '../text';
import { SheetFrame } from './sheet-frame';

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

function Header({ title, fact, onClose }: SheetProps) {
  const styles = useStyles();
  return (
    <Inline style={styles.header}>
      <View style={styles.titles}>
        <Heading>{title}</Heading>
        {fact !== undefined && <Text variant="aside">{fact}</Text>}
      </View>
      <IconButton icon="close" label="Close" tone="caption" onPress={onClose} />
      <View style={styles.grabber} />
    </Inline>
  );
}

function Body({ tall, footer, children }: SheetProps) {
  const scroller = useRef<ScrollView>(null);
  const styles = useStyles();
  return (
    <OnSurfaceContext value={false}>
      <ThemeContext value={sheetThemeOf(useTheme())}>
        {tall ? (
          <View style={[styles.fill, styles.body]}>{children}</View>
        ) : (
          <ScrollView
            ref={scroller}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            <ScrollerContext value={scroller}>{children}</ScrollerContext>
          </ScrollView>
        )}
        {footer ? <Column style={styles.footer}>{footer}</Column> : null}
      </ThemeContext>
    </OnSurfaceContext>
  );
}

/** It makes way for a screen that opens over its own, as one does from a notification. */
function OpenSheet(props: SheetProps) {
  const { title, onClose, tall } = props;
  const isFocused = useIsFocused();
  if (!isFocused) return null;
  return (
    <SheetFrame {...{ title, onClose, tall }} header={<Header {...props} />}>
      <Body {...props} />
    </SheetFrame>
  );
}

/** Detail over a screen. Its content is mounted only while it shows, so a form in it starts fresh. */
export function Sheet({ visible = true, ...props }: SheetProps) {
  return visible ? <OpenSheet {...props} /> : null;
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  titles: { flex: 1, paddingTop: space.sm },
  header: {
    alignItems: 'flex-start',
    padding: space.md,
    paddingLeft: size.margin,
    paddingRight: space.sm,
  },
  grabber: {
    position: 'absolute',
    top: space.sm,
    left: '46%',
    right: '46%',
    height: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
  body: { gap: space.lg, paddingHorizontal: size.margin },
  footer: { paddingTop: space.lg, paddingHorizontal: size.margin },
}));
