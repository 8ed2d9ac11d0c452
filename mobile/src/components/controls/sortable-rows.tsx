import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { haptics } from '@/services/haptics';
import { makeStyles } from '@/theme/theme';
import { radius, size, space } from '@/theme/tokens';
import { Icon } from '../icon';
import type { MenuAction } from '../overlays/menu';
import { Divider, Surface } from '../layout/surface';

/** For the `Screen` around the rows, which scrolls when one is dragged to its edge. */
export const usePageRef = () => useAnimatedRef<KeyboardAwareScrollViewRef>();

interface SortableRowsProps<Item> {
  items: Item[];
  /** A row, given the menu's equivalent of dragging it. */
  renderRow: (item: Item, moves: MenuAction[], place: number) => ReactElement;
  onReorder: (ids: string[]) => void;
  pageRef: ReturnType<typeof usePageRef>;
}

/** Rows that are reordered by their handles, or from their menus. */
export function SortableRows<Item extends { id: string }>({
  items,
  renderRow,
  onReorder,
  pageRef,
}: SortableRowsProps<Item>) {
  const styles = useStyles();
  // While auto-scroll is on, the library runs a callback on every frame, dragging or not.
  const [isDragging, setIsDragging] = useState(false);
  const move = (from: number, to: number) => {
    const ids = items.map(({ id }) => id);
    ids.splice(to, 0, ...ids.splice(from, 1));
    onReorder(ids);
  };
  const movesAt = (place: number): MenuAction[] => [
    {
      label: 'Move up',
      icon: 'arrow-up',
      disabled: place === 0,
      onPress: () => move(place, place - 1),
    },
    {
      label: 'Move down',
      icon: 'arrow-down',
      disabled: place === items.length - 1,
      onPress: () => move(place, place + 1),
    },
  ];
  return (
    <Surface style={styles.surface}>
      <Sortable.Grid
        customHandle
        data={items}
        scrollableRef={pageRef}
        overDrag="vertical"
        dragActivationDelay={0}
        dragActivationFailOffset={Infinity}
        enableActiveItemSnap={false}
        activeItemScale={1.02}
        activeItemShadowOpacity={0}
        itemEntering={null}
        itemExiting={null}
        autoScrollEnabled={isDragging}
        onDragStart={() => {
          setIsDragging(true);
          haptics.tap();
        }}
        onDragEnd={({ fromIndex, toIndex }) => {
          setIsDragging(false);
          if (fromIndex !== toIndex) move(fromIndex, toIndex);
        }}
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            <Sortable.Handle style={styles.handle}>
              <View aria-hidden testID="drag-handle">
                <Icon name="reorder-two-outline" size={22} tone="caption" />
              </View>
            </Sortable.Handle>
            <View style={styles.row}>
              {index > 0 && (
                <View style={styles.divider}>
                  <Divider />
                </View>
              )}
              {renderRow(item, movesAt(index), index)}
            </View>
          </View>
        )}
      />
    </Surface>
  );
}

const useStyles = makeStyles((colors) => ({
  surface: { paddingHorizontal: 0 },
  item: { flexDirection: 'row', borderRadius: radius.surface, backgroundColor: colors.surface },
  handle: { width: size.target, alignItems: 'center', justifyContent: 'center' },
  divider: { marginRight: space.md },
  row: { flex: 1, marginRight: space.xs },
}));
