import { useState } from 'react';

import type { ScanPage } from '../../operations/scan-page';
import { useDeletePageFiles } from '../../queries/scan';

import { moveEntry } from './page-order';

export interface PageList {
  pages: ScanPage[];
  selectedIndex: number;
  /** Ignores an index that has no page. */
  select(index: number): void;
  /** Appends `newPages` and selects the first of them. */
  add(newPages: ScanPage[]): void;
  /** Replaces the page that has the id of `page`. */
  update(page: ScanPage): void;
  /** Moves a page and selects it. */
  move(fromIndex: number, toIndex: number): void;
  remove(page: ScanPage): void;
}

export function usePageList(): PageList {
  const fileDeletion = useDeletePageFiles();
  const [pages, setPages] = useState<ScanPage[]>([]);
  const [selectedIndex, setSelectedIndex] = useState(0);

  return {
    pages,
    selectedIndex: Math.min(selectedIndex, pages.length - 1),
    select: (index) => {
      if (pages[index]) setSelectedIndex(index);
    },
    add: (newPages) => {
      setPages((current) => [...current, ...newPages]);
      setSelectedIndex(pages.length);
    },
    update: (page) =>
      setPages((current) => current.map((other) => (other.id === page.id ? page : other))),
    move: (fromIndex, toIndex) => {
      setPages((current) => moveEntry(current, fromIndex, toIndex));
      setSelectedIndex(toIndex);
    },
    remove: (page) => {
      setPages((current) => current.filter(({ id }) => id !== page.id));
      fileDeletion.mutate(page);
    },
  };
}
