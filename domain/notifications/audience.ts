import { isParticipant } from '../accounts/permissions';
import type { Recipient } from '../push/device';
import type { Notice } from './notice';

function isInAudience({ event, callerIds = [] }: Notice, recipient: Recipient): boolean {
  if (!isParticipant(recipient, event)) return false;
  if (event.audience === 'team' && callerIds.includes(recipient.account_id)) return true;
  if (recipient.school_id !== event.school_id) {
    return !event.is_drill && event.type !== 'assistance';
  }
  return event.audience === 'school' || recipient.is_responder || recipient.role !== 'staff';
}

export function shouldNotify(notice: Notice, recipient: Recipient): boolean {
  if (recipient.account_id === notice.actorId) return false;
  if (notice.recipientIds) return notice.recipientIds.includes(recipient.account_id);
  const isAdministrator = recipient.role !== 'staff';
  switch (notice.kind) {
    case 'start':
    case 'message':
    case 'end':
      return isInAudience(notice, recipient);
    case 'need_help':
    case 'now_safe': {
      const isResponder = notice.event.type === 'assistance' && recipient.is_responder;
      return (isAdministrator || isResponder) && isInAudience(notice, recipient);
    }
    case 'mistake':
      return isAdministrator && isInAudience(notice, recipient);
    case 'still_open':
      return isAdministrator && recipient.school_id === notice.event.school_id;
    case 'roll_call':
      return false;
  }
}
