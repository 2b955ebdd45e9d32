import type { CloudFunctions, ServerServices } from '../core/services';

export function createRosterImportFunctions(_services: ServerServices): CloudFunctions {
  return {};
}
