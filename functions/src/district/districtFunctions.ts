import type { CloudFunctions, ServerServices } from '../core/services';

export function createDistrictFunctions(_services: ServerServices): CloudFunctions {
  return {};
}
