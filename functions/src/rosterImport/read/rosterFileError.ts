import type { ListLayout } from '../../../../domain/rosterImport/listColumns';

/** The upload cannot be imported. `message` names the cause in the user's words. */
export class RosterFileError extends Error {}

/** A plain list that another column mapping could make readable. */
export class ListMappingError extends RosterFileError {
  constructor(
    message: string,
    readonly layout: ListLayout,
  ) {
    super(message);
  }
}

/** The error for unusable values. In a plain list, a wrongly mapped column can be the cause. */
export function createContentError(message: string, list: ListLayout | null): RosterFileError {
  return list ? new ListMappingError(message, list) : new RosterFileError(message);
}

export const NO_NAMES_MESSAGE =
  'No student has a name, so no roll call can be made. Export it again with first and last names.';
