import { deburr } from 'es-toolkit';

/** Such as "1 class" or "2,400 students". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Such as "58 of 60". */
export function formatShare(count: number, totalCount: number): string {
  return `${count.toLocaleString('en-US')} of ${totalCount.toLocaleString('en-US')}`;
}

/** Lower case, without accents and with single spaces, so that "josé" matches "Jose". */
export function normalizeForSearch(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/['’]/g, '')
    .trim()
    .replace(/[\s,-]+/g, ' ');
}

export function matchesSearch(text: string, searchText: string): boolean {
  return searchText === '' || normalizeForSearch(text).includes(normalizeForSearch(searchText));
}

const NAME_COLLATOR = new Intl.Collator('en-US', { numeric: true });

/** Sorts as people expect: "Room 9" before "Room 10", and accents with their letters. */
export function sortByName<Item>(items: readonly Item[], getName: (item: Item) => string): Item[] {
  return [...items].sort((a, b) => NAME_COLLATOR.compare(getName(a), getName(b)));
}

/** Trims `text`, and returns null if nothing is left. */
export function toOptionalText(text: string | null): string | null {
  return text?.trim() || null;
}

/** Joins the non-empty `parts` into one line, such as "Room 12 · 2:05 PM". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
