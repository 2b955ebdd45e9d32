import {
  IMPORT_TIMEOUT_SECONDS,
  importProgressCallable,
  rosterImportCallable,
} from '../../../domain/rosterImport/importCallables';
import { createCallable } from '../core/callable';
import type { CloudFunctions, ServerServices } from '../core/services';
import { getProgress } from './importProgress';

export function createRosterImportFunctions(services: ServerServices): CloudFunctions {
  return {
    // Imported on demand, so that the parsers add nothing to the alarm's cold start.
    rosterImport: createCallable(
      services,
      rosterImportCallable,
      {
        preview: async (context, request) =>
          (await import('./importHandlers')).previewImport(context, request),
        apply: async (context, request) =>
          (await import('./importHandlers')).applyImport(context, request),
      },
      { memory: '2GiB', concurrency: 1, timeoutSeconds: IMPORT_TIMEOUT_SECONDS },
    ),
    importProgress: createCallable(services, importProgressCallable, { getProgress }),
  };
}
