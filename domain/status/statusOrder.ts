import type { StaffStatus, StatusChoice } from './staffStatus';

export interface QueuedStatus extends StatusChoice {
  installation_id: string;
  /** The revision of the stored row that the app had seen when the person chose; 0 if none. */
  seen_revision: number;
}

/**
 * True when storing `queued` might replace a Need Help that was chosen after it. An installation
 * sends only its newest choice, so this needs a Need Help from another one that it had not seen.
 */
export function mayReplaceLaterCall(queued: QueuedStatus, stored: StaffStatus): boolean {
  return (
    queued.status === 'safe' &&
    stored.status === 'need_help' &&
    stored.installation_id !== queued.installation_id &&
    stored.revision > queued.seen_revision
  );
}
