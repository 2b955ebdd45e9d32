import type { CloudFunctions, ServerServices } from '../core/services';

export function createReportFunctions(_services: ServerServices): CloudFunctions {
  return {};
}
