import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type AccessibilityProps,
  type PressableProps,
} from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import useLatestCallback from 'use-latest-callback';
import { useServices } from '@/services/useServices';
import { SHADOWS } from '@/theme/tokens';
import { Icon } from '../common/Icon';
import { PAGE_SCROLL_PROPS } from './Page';
import { useKeyedRows, type KeyedRow } from './useKeyedRows';

// The library reports a move only when this spring ends; its default takes 600 ms.
const DROP_SPRING = { stiffness: 500, damping: 20, mass: 0.2, energyThreshold: 1e-4 };
// The library scrolls by one step when a row is lifted in a scrolled list, because it reads a stale
// offset for one frame. A step of less than half a row cannot change the row's index.
const AUTOSCROLL_STEP = 24;
// Leaves the screen's left edge to the iOS back swipe.
const BACK_SWIPE_EDGE = { left: -16 };

export type ReorderableRow<Item> = {
  item: Item;
  index: number;
  startDrag: () => void;
  /** Gives a control the Move up and Move down accessibility actions. */
  moveActionProps: Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'>;
};

type ReorderableListProps<Item> = {
  /** After a move the list shows the new order at once, until it receives another array. */
  items: Item[];
  renderRow: (row: ReorderableRow<Item>) => ReactNode;
  /** Resolving to false returns the row to its previous index. */
  onMove: (fromIndex: number, toIndex: number) => Promise<boolean> | void;
  /** The rows of the first frame. The others follow in small batches. */
  initialRowCount: number;
  rowGap?: number;
  header: ReactElement;
  footer?: ReactElement;
};

/** Fills a page. The rest of the page scrolls with it, as its header and footer. */
export function ReorderableList<Item>({
  items,
  renderRow,
  onMove,

  initialRowCount,
  rowGap,
  header,
  footer,
}: ReorderableListProps<Item>): ReactElement {
  const { haptics } = useServices();
  const { rows, reorderRows, restoreRows } = useKeyedRows(items);
  const [isDragging, setIsDragging] = useState(false);
  const [cancelCount, setCancelCount] = useState(0);

  const moveRow = useLatestCallback(async (fromIndex: number, toIndex: number) => {
    if (toIndex !== fromIndex && toIndex >= 0 && toIndex < items.length) {
      haptics.triggerFeedback('tap');
      reorderRows(fromIndex, toIndex);
      if ((await onMove(fromIndex, toIndex)) === false) {
        restoreRows();
      }
    }
  });

  const renderItem = useCallback(
    ({ item: row, drag, isActive }: RenderItemParams<KeyedRow<Item>>) => {
      const { item, index } = row;
      const moveActionProps = createMoveActionProps(offset => moveRow(index, index + offset));
      return (
        <View style={{ marginBottom: rowGap }}>
          {renderRow({ item, index, startDrag: drag, moveActionProps })}
          {isActive && (
            <View
              testID="lifted-row"
              className="absolute -inset-x-0.5 inset-y-0 rounded-card border-2 border-accent"
              style={styles.lifted}
            />
          )}
        </View>
      );
    },
    [moveRow, renderRow, rowGap]
  );

  // If a scroll takes over the gesture, the library leaves the row lifted until the keys change.
  function cancelDrag(): void {
    setIsDragging(false);
    setCancelCount(cancelCount + 1);
  }

  return (
    <DraggableFlatList
      {...PAGE_SCROLL_PROPS}
      data={rows}
      initialNumToRender={initialRowCount}
      maxToRenderPerBatch={4}
      // The lifted row must stay mounted however far the list scrolls.
      windowSize={isDragging ? 21 : 3}
      onDragBegin={() => setIsDragging(true)}
      keyExtractor={row => `${row.key}-${cancelCount}`}
      renderItem={renderItem}
      onDragEnd={({ from, to }) => {
        setIsDragging(false);
        moveRow(from, to);
      }}
      onScrollBeginDrag={isDragging ? cancelDrag : undefined}
      animationConfig={DROP_SPRING}
      autoscrollSpeed={AUTOSCROLL_STEP}
      dragHitSlop={BACK_SWIPE_EDGE}
      containerStyle={styles.container}
      ListHeaderComponent={<View className="gap-3 pb-3">{header}</View>}
      ListFooterComponent={footer}
    />
  );
}

type DragHandleProps = Pick<ReorderableRow<unknown>, 'startDrag' | 'moveActionProps'> & {
  label: string;
};

export function DragHandle({ label, startDrag, moveActionProps }: DragHandleProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPressIn={startDrag}
      className="size-touch items-center justify-center"
      {...moveActionProps}>
      <Icon name="reorder-three-outline" size={24} color="textMuted" />
    </Pressable>
  );
}

/** For a row without a handle, which a long press lifts. */
export function getLongPressDragProps({
  startDrag,
  moveActionProps,
}: ReorderableRow<unknown>): PressableProps {
  return { onLongPress: startDrag, delayLongPress: 300, ...moveActionProps };
}

function createMoveActionProps(
  moveBy: (offset: number) => void
): ReorderableRow<unknown>['moveActionProps'] {
  return {
    accessibilityActions: [
      { name: 'moveUp', label: 'Move up' },
      { name: 'moveDown', label: 'Move down' },
    ],
    onAccessibilityAction: event => moveBy(event.nativeEvent.actionName === 'moveUp' ? -1 : 1),
  };
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  lifted: { boxShadow: SHADOWS.raised },
});
