import type { ServerServices } from '../../functions/src/core/services';
import type { DistrictBuilder } from './districtBuilder';

export async function seedHistory(
  _services: ServerServices,
  _district: DistrictBuilder,
): Promise<void> {}
