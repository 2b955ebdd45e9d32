import type { ReactNode } from 'react';
import { PagedList, type PagedListProps } from './PagedList';
import { SectionLabel } from './SectionLabel';

/** A titled and counted list, left out when it is empty. */
export function ListSection<Item>({
  title,
  ...listProps
}: PagedListProps<Item> & { title: string }): ReactNode {
  const itemCount = listProps.items.length;
  if (itemCount === 0) return null;
  return (
    <>
      <SectionLabel>{`${title} (${itemCount.toLocaleString('en-US')})`}</SectionLabel>
      <PagedList {...listProps} />
    </>
  );
}
