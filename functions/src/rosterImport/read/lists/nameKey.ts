import { normalizeForSearch } from '../../../../../domain/text';

/** Equal for two spellings of one name, such as "St. Mary’s" and "st marys". */
export function toNameKey(name: string): string {
  return normalizeForSearch(name.normalize('NFKC').replace(/[.\p{Dash}]/gu, ' '));
}
