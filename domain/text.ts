import { deburr } from 'es-toolkit';

/** Such as "1 class" or "2,400 students". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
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
