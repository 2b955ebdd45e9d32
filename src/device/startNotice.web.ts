import type { StartNoticeService } from '../services';

function confirmLeaving(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

/** A closed tab cannot show a notification, so the browser asks before closing it instead. */
export const startNotice: StartNoticeService = {
  schedule: async () => window.addEventListener('beforeunload', confirmLeaving),
  withdraw: async () => window.removeEventListener('beforeunload', confirmLeaving),
};
