import { isItemActive, type LabeledItem } from './item';

const SECTIONS = ['lent', 'borrowed', 'returned'] as const;
type Section = (typeof SECTIONS)[number];

export type PersonListRow =
  | { type: 'heading'; id: Section; isEmpty: boolean }
  | { type: 'active' | 'returned'; id: string; item: LabeledItem };

function getSection(item: LabeledItem): Section {
  return isItemActive(item) ? item.direction : 'returned';
}

/**
 * Puts a heading before each section of `items`, which are in section order. While
 * `hasNextPage` is true, the sections after the last loaded item are not known yet.
 */
export function buildPersonListRows(
  items: LabeledItem[],
  hasNextPage: boolean,
): PersonListRow[] {
  const lastItem = items.at(-1);
  const sectionCount =
    hasNextPage && lastItem !== undefined
      ? SECTIONS.indexOf(getSection(lastItem)) + 1
      : SECTIONS.length;

  return SECTIONS.slice(0, sectionCount).flatMap((section): PersonListRow[] => {
    const type = section === 'returned' ? 'returned' : 'active';
    const sectionItems = items.filter(item => getSection(item) === section);
    return [
      { type: 'heading', id: section, isEmpty: sectionItems.length === 0 },
      ...sectionItems.map((item): PersonListRow => ({
        type,
        id: item.id,
        item,
      })),
    ];
  });
}
