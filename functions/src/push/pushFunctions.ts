import type { CloudFunctions, ServerServices } from '../core/services';

export function createPushFunctions(_services: ServerServices): CloudFunctions {
  return {};
}
