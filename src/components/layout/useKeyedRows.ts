import { useState } from 'react';
import { moveItem } from '@/domain/editing/moveItem';

export type KeyedRow<Item> = { key: string; item: Item; index: number };

type KeyedRows<Item> = {
  rows: KeyedRow<Item>[];
  reorderRows: (fromIndex: number, toIndex: number) => void;
  restoreRows: () => void;
};

/** Holds the displayed order, which runs ahead of `items` while a move is being saved. */
export function useKeyedRows<Item>(items: Item[]): KeyedRows<Item> {
  const [rows, setRows] = useState(() => assignKeys(items, []));
  const [syncedItems, setSyncedItems] = useState(items);
  if (items !== syncedItems) {
    setSyncedItems(items);
    setRows(assignKeys(items, rows));
  }

  return {
    rows,
    reorderRows: (fromIndex, toIndex) => setRows(current => moveItem(current, fromIndex, toIndex)),
    restoreRows: () => setRows(current => [...current].sort((a, b) => a.index - b.index)),
  };
}

/**
 * The drag library needs keys that move with the rows, and baths and empty slots have no id. So
 * each position keeps the key that the last move left there.
 */
function assignKeys<Item>(items: Item[], previousRows: KeyedRow<Item>[]): KeyedRow<Item>[] {
  const isSameLength = items.length === previousRows.length;
  return items.map((item, index) => {
    if (!isSameLength) {
      return { key: `row-${index}`, item, index };
    }
    const previousRow = previousRows[index];
    return previousRow.item === item && previousRow.index === index
      ? previousRow
      : { ...previousRow, item, index };
  });
}
