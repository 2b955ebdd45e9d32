import { DEVICE_PLATFORMS, type DevicePlatform } from '../../../domain/push/device';
import type { ServerServices } from '../core/services';

export function listUnconfiguredPlatforms({ isPushConfigured }: ServerServices): DevicePlatform[] {
  return DEVICE_PLATFORMS.filter((platform) => !isPushConfigured(platform));
}
