import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SafetyEvent } from '../../../../../domain/events/event';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { LoadingState } from '../../../../components/ListStates';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { filterItems } from '../../../../store/outbox/outboxItem';
import { selectMayHaveOlderMessages, selectMessages } from '../../../../store/slices/messagesSlice';
import { olderMessagesRequested } from '../../../../store/slices/openEventsSlice';
import { selectUnsentItems } from '../../../../store/slices/outboxSlice';
import { QueuedMessage, StoredMessage } from './MessageBubble';

export function Conversation({ event }: { event: SafetyEvent }): ReactNode {
  const dispatch = useAppDispatch();
  const messages = useAppSelector((state) => selectMessages(state, event.id));
  const mayHaveOlder = useAppSelector((state) => selectMayHaveOlderMessages(state, event.id));
  // A message whose reply was lost is stored while it is still queued, and must show once.
  const queuedItems = filterItems(useAppSelector(selectUnsentItems), 'message', event.id).filter(
    (item) => !messages?.some((message) => message.id === item.id),
  );

  return (
    <View role="log" aria-label="Messages" style={styles.conversation}>
      {mayHaveOlder && (
        <Button
          label="Show earlier messages"
          variant="outline"
          onPress={() => dispatch(olderMessagesRequested(event.id))}
        />
      )}
      {!messages && <LoadingState />}
      {messages?.length === 0 && queuedItems.length === 0 && (
        <AppText tone="secondary" isCentered style={styles.empty}>
          {event.state === 'active' ? 'No messages yet.' : 'No messages were sent.'}
        </AppText>
      )}
      {messages?.map((message) => <StoredMessage key={message.id} message={message} />).reverse()}
      {queuedItems.map((item) => (
        <QueuedMessage key={item.id} item={item} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  conversation: { gap: 10 },
  empty: { paddingVertical: 12 },
});
