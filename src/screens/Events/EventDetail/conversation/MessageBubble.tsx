import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROLE_LABELS } from '../../../../../domain/accounts/account';
import { getStaffName } from '../../../../../domain/accounts/directory';
import type { Message } from '../../../../../domain/messages/message';
import { formatTime } from '../../../../../domain/time';
import { AppText } from '../../../../components/AppText';
import { DeliveryState } from '../../../../components/outbox/DeliveryState';
import { useAccount } from '../../../../hooks/useAccount';
import { useTimezone } from '../../../../hooks/useSchool';
import { useStaffEntry } from '../../../../hooks/useStaffEntry';
import { useTheme } from '../../../../hooks/useTheme';
import type { OutboxItemOf } from '../../../../store/outbox/outboxItem';

interface BubbleProps {
  body: string;
  isOwn: boolean;
  footnote?: string;
}

function Bubble({ body, isOwn, footnote }: BubbleProps): ReactNode {
  const theme = useTheme();
  const shape = isOwn
    ? [styles.ownBubble, { backgroundColor: theme.brand, borderColor: theme.brand }]
    : [styles.otherBubble, { backgroundColor: theme.surface, borderColor: theme.border }];
  return (
    <View style={[styles.bubble, shape]}>
      <AppText selectable tone={isOwn ? 'onFill' : 'text'}>
        {body}
      </AppText>
      {footnote !== undefined && (
        <AppText variant="caption" tone={isOwn ? 'onFill' : 'secondary'} style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

export const StoredMessage = memo(function StoredMessage({
  message,
}: {
  message: Message;
}): ReactNode {
  const isOwn = useAccount().id === message.sender_id;
  const sender = useStaffEntry(message.sender_id);
  const time = formatTime(message.sent_at, useTimezone(message.school_id));
  return (
    <View role="article" style={[styles.message, isOwn && styles.ownMessage]}>
      <AppText variant="badge">
        {getStaffName(sender)}
        {sender?.role && (
          <AppText variant="badge" tone={sender.role === 'staff' ? 'secondary' : 'link'}>
            {` · ${ROLE_LABELS[sender.role]}`}
          </AppText>
        )}
      </AppText>
      <Bubble body={message.body} isOwn={isOwn} footnote={isOwn ? `Sent ${time}` : time} />
    </View>
  );
});

export function QueuedMessage({ item }: { item: OutboxItemOf<'message'> }): ReactNode {
  return (
    <View role="article" style={[styles.message, styles.ownMessage]}>
      <Bubble body={item.fields.body} isOwn />
      <DeliveryState item={item} />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignSelf: 'flex-start', alignItems: 'flex-start', gap: 3, maxWidth: '75%' },
  ownMessage: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 14,
    borderWidth: 1,
  },
  ownBubble: { borderTopRightRadius: 3 },
  otherBubble: { borderTopLeftRadius: 3 },
  footnote: { alignSelf: 'flex-end' },
});
