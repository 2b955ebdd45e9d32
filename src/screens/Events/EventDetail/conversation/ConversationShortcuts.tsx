import { useState, type ReactNode } from 'react';
import type { ActionType } from '../../../../../domain/actions/actionType';
import type { SafetyEvent } from '../../../../../domain/events/event';
import { Chip, ChipRow } from '../../../../components/Chip';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { queueMessage, selectMessages } from '../../../../store/slices/messagesSlice';

// Everyone at the school can read the conversation, so no Lockdown reply says where the sender is.
const QUICK_REPLIES: Record<ActionType, string[]> = {
  hold: ['Understood', 'My hall is empty'],
  secure: ['Understood', 'Everyone is inside', 'Doors checked'],
  lockdown: ['Door locked', 'All with me', 'Can’t talk', 'Understood'],
  evacuate: ['We are out', 'Exit blocked', 'Understood'],
  shelter: ['In position', 'No injuries', 'Understood'],
  assistance: ['Understood', 'Under control', 'Need more people'],
};

interface Props {
  event: SafetyEvent;
  isAtEnd: boolean;
  onScrollToEnd: () => void;
}

/** One-tap replies, and a way to the newest message that does not pull the reader to it. */
export function ConversationShortcuts({ event, isAtEnd, onScrollToEnd }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const newestId = useAppSelector((state) => selectMessages(state, event.id)?.[0]?.id);
  const [seenId, setSeenId] = useState<string>();
  if (isAtEnd && seenId !== newestId) setSeenId(newestId);
  if (event.state !== 'active') return null;

  return (
    <ChipRow label="Quick replies" isSingleLine>
      {!isAtEnd && newestId !== undefined && (
        <Chip
          label={newestId === seenId ? 'Newest' : 'New messages'}
          icon="arrow-down"
          isFilled
          onPress={onScrollToEnd}
        />
      )}
      {QUICK_REPLIES[event.type].map((reply) => (
        <Chip
          key={reply}
          label={reply}
          onPress={() => void dispatch(queueMessage(event, reply)).then(onScrollToEnd)}
        />
      ))}
    </ChipRow>
  );
}
