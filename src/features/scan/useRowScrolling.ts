import { type RefObject, useEffect, useRef } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

type RowScrolling<Item> = {
  listRef: RefObject<FlatList<Item> | null>;
  scrollToIndex: (index: number) => void;
  handleScrollToIndexFailed: FlatListProps<Item>['onScrollToIndexFailed'];
};

/** Time for the list to render and measure its next rows. */
const RETRY_DELAY_MS = 100;

/** Scrolls a FlatList with rows of unequal height to any index, in steps where the rows are not yet measured. */
export function useRowScrolling<Item>(rowCount: number): RowScrolling<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const retryTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  // A pending index may not exist in a list of another length.
  useEffect(() => () => clearTimeout(retryTimeoutRef.current), [rowCount]);

  function scrollToIndex(index: number): void {
    clearTimeout(retryTimeoutRef.current);
    listRef.current?.scrollToIndex({ index });
  }

  return {
    listRef,
    scrollToIndex,
    handleScrollToIndexFailed({ index, averageItemLength }) {
      listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      retryTimeoutRef.current = setTimeout(() => scrollToIndex(index), RETRY_DELAY_MS);
    },
  };
}
