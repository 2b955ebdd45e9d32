import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { omit } from 'es-toolkit';
import { useState } from 'react';
import {
  DEFAULT_IMPORT_OPTIONS,
  type ImportOptions,
  type Upload,
} from '../../../../domain/rosterImport/importCallables';
import type { PreviewResult } from '../../../../domain/rosterImport/preview';
import { previewImport } from '../../../api/rosterImport';
import { useServices } from '../../../hooks/useServices';

export interface FileSelection {
  /** Stands for `files` in the query key, which would otherwise hash their content. */
  id: string;
  files: Upload[];
}

export interface ImportReview {
  previewQuery: UseQueryResult<PreviewResult>;
  options: ImportOptions;
  changeOptions: (changes: Partial<ImportOptions>) => void;
  /** A null `schoolId` withdraws the person's choice. */
  matchSchool: (sourceId: string, schoolId: string | null) => void;
  getTimezone: (sourceId: string) => string | undefined;
  setTimezone: (sourceId: string, timezone: string) => void;
}

/** The person's choices for an import, and the server's preview of them. */
export function useImportReview({ id, files }: FileSelection): ImportReview {
  const { backend } = useServices();
  const [options, setOptions] = useState(DEFAULT_IMPORT_OPTIONS);
  const [timezones, setTimezones] = useState(new Map<string, string>());
  const previewQuery = useQuery({
    queryKey: ['importPreview', id, options],
    queryFn: () => previewImport(backend, { ...options, files }),
    placeholderData: keepPreviousData,
    // Each fetch uploads the files, so only a changed option or Retry causes one.
    staleTime: 'static',
    gcTime: 0,
  });

  function changeOptions(changes: Partial<ImportOptions>): void {
    setOptions({ ...options, ...changes });
  }

  function matchSchool(sourceId: string, schoolId: string | null): void {
    const others = omit(options.school_matches, [sourceId]);
    changeOptions({ school_matches: schoolId ? { ...others, [sourceId]: schoolId } : others });
  }

  // Most districts have one timezone, so the first choice fills in the other schools.
  const [firstTimezone] = timezones.values();
  return {
    previewQuery,
    options,
    changeOptions,
    matchSchool,
    getTimezone: (sourceId) => timezones.get(sourceId) ?? firstTimezone,
    setTimezone: (sourceId, timezone) => setTimezones(new Map(timezones).set(sourceId, timezone)),
  };
}
