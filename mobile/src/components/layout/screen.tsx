import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { BlurTargetView } from 'expo-blur';
import { useRef, useState, type ReactNode, type RefObject } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewProps,
} from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/theme/theme';
import { size, space, type Tone } from '@/theme/tokens';
import { ScrollerContext } from '../forms/reveal';
import { BlurTargetContext } from './backdrop';
import { Dock } from './dock';
import { useBottomInset } from './insets';
import { KeyboardAwareScrollView } from './keyboard';
import { Column, Inline } from './stack';
import { Separator } from './surface';
import { Heading, Text } from '../text';
import { BackLink, StepBackLink, TopBar } from './top-bar';

/** Only iOS lets a finger pull the keyboard down. In a browser any scroll would end the typing. */
const DISMISS_MODE = Platform.select({ ios: 'interactive', android: 'on-drag' } as const);

export interface FrameProps {
  title: string;
  /** One line of fact under the title. */
  fact?: ReactNode;
  factTone?: Tone;
  /** Beside the title: a caption or a button. */
  trailing?: ReactNode;
  /** The name of the screen that the back link returns to. */
  back?: string;
  /** For a step within one route. Android's Back calls it too. */
  onBack?: () => void;
  /** Pinned opposite the back link. */
  action?: ReactNode;
  /** Pinned at the thumb. */
  footer?: ReactNode;
}

function TitleBlock({ title, fact, factTone, trailing }: FrameProps) {
  return (
    <View>
      <Inline spread gap="md">
        <Heading level={1} style={styles.title}>
          {title}
        </Heading>
        {trailing}
      </Inline>
      {fact !== undefined && (
        <Text variant="aside" tone={factTone}>
          {fact}
        </Text>
      )}
    </View>
  );
}

/** The bars around a scrolling page, and the props that keep its content clear of them. */
function useFrame({ title, back, onBack, action, footer }: FrameProps) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const [scrolled, setScrolled] = useState<'top' | 'moved' | 'pastTitle'>('top');
  const [footerHeight, setFooterHeight] = useState(0);
  const pageRef = useRef<View>(null);

  const onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const { y } = nativeEvent.contentOffset;
    setScrolled(y > size.target ? 'pastTitle' : y > 0 ? 'moved' : 'top');
  };
  const scrollProps = {
    onScroll,
    scrollEventThrottle: 32,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: DISMISS_MODE,
  } as const;
  const padding = {
    paddingTop: top + (back || action ? size.target + space.xs : space.xl),
    paddingBottom: (footer ? footerHeight : bottom) + space.lg,
    paddingHorizontal: size.margin,
  };
  const wrap = (page: ReactNode) => (
    <View style={[styles.fill, { backgroundColor: colors.page }]}>
      <BlurTargetContext value={pageRef}>
        <TopBar
          leading={
            back &&
            (onBack ? (
              <StepBackLink label={back} onPress={onBack} />
            ) : (
              <BackLink label={back} isBare={scrolled === 'pastTitle'} />
            ))
          }
          trailing={action}
          title={scrolled === 'pastTitle' ? title : undefined}
          covering={scrolled !== 'top'}
        />
        <BlurTargetView ref={pageRef} style={styles.fill}>
          {page}
        </BlurTargetView>
        {footer ? <Dock onHeight={setFooterHeight}>{footer}</Dock> : null}
      </BlurTargetContext>
    </View>
  );
  return { wrap, scrollProps, padding, footerHeight, isAtTop: scrolled === 'top' };
}

interface ScreenProps extends FrameProps {
  children?: ReactNode;
  scrollRef?: RefObject<KeyboardAwareScrollViewRef | null>;
}

/** A page under a large title. Its children stand 16 apart, and may grow to fill it. */
export function Screen({ children, scrollRef, ...frame }: ScreenProps) {
  const { wrap, scrollProps, padding, footerHeight } = useFrame(frame);
  const ownRef = useRef<KeyboardAwareScrollViewRef>(null);
  const ref = scrollRef ?? ownRef;
  return wrap(
    <KeyboardAwareScrollView
      ref={ref}
      tabIndex={0}
      bottomOffset={footerHeight + space.xxl}
      contentContainerStyle={[styles.page, padding]}
      {...scrollProps}
    >
      <TitleBlock {...frame} />
      <ScrollerContext value={ref}>{children}</ScrollerContext>
    </KeyboardAwareScrollView>,
  );
}

interface ListScreenProps<Item> extends FrameProps {
  /** What stands between the title and the list. */
  children?: ReactNode;
  list: Omit<FlashListProps<Item>, 'ListHeaderComponent' | 'onScroll' | 'contentContainerStyle'>;
}

/**
 * `moving` is a phone's own, and half a browser's. At the top the list adds its header's height to
 * the distance, so `atTop` leaves about as many rows ready below the screen.
 */
const DRAW_DISTANCE = { atTop: 50, moving: 250 };

/** The rows in view are drawn together. By default they come in pairs, each with a layout pass. */
const FIRST_DRAW = { initialDrawBatchSize: 20 };

const aboveKeyboard = (props: ScrollViewProps) => <KeyboardAwareScrollView {...props} />;

/** A `Screen` whose body is a long list. */
export function ListScreen<Item>({ children, list, ...frame }: ListScreenProps<Item>) {
  const { wrap, scrollProps, padding, isAtTop } = useFrame(frame);
  return wrap(
    <FlashList
      tabIndex={0}
      drawDistance={isAtTop ? DRAW_DISTANCE.atTop : DRAW_DISTANCE.moving}
      overrideProps={FIRST_DRAW}
      ItemSeparatorComponent={Separator}
      maintainVisibleContentPosition={{ disabled: true }}
      renderScrollComponent={aboveKeyboard}
      {...scrollProps}
      {...list}
      contentContainerStyle={padding}
      ListHeaderComponent={
        <Column gap="lg" style={styles.listHeader}>
          <TitleBlock {...frame} />
          {children}
        </Column>
      }
    />,
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, gap: space.lg },
  title: { flexShrink: 1 },
  listHeader: { paddingBottom: space.sm },
});
