import { useState, type ReactNode } from 'react';
import { Button } from './Button';

const PAGE_SIZE = 25;

export interface PagedListProps<Item> {
  items: readonly Item[];
  /** Must return an element with a key. */
  renderItem: (item: Item) => ReactNode;
}

/** Renders a long list a page at a time, for a section of a view that already scrolls. */
export function PagedList<Item>({ items, renderItem }: PagedListProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = items.length - visibleCount;
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {hiddenCount > 0 && (
        <Button
          label={`Show more (${hiddenCount.toLocaleString('en-US')})`}
          variant="outline"
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
    </>
  );
}
