import type { AlertPermissions } from '../../../domain/push/device';

/** An open page alerts from its listeners, which needs no notification permission. */
export function useAlertPermissions(): AlertPermissions | undefined {
  return undefined;
}
