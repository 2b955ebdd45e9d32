import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeTestResult } from '../../../domain/push/notificationTest';
import { reachCallable } from '../../../domain/push/reachCallable';
import { Callout, ErrorCallout } from '../../components/Callout';
import { MenuRow } from '../../components/MenuRow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCallable } from '../../hooks/useCallable';
import { useServices } from '../../hooks/useServices';

export function NotificationTestRow(): ReactNode {
  const { createId } = useServices();
  const { mutate, data, error, isPending } = useCallable(reachCallable, 'sendTest');
  const outcomes = data ? describeTestResult(data) : [];
  useAnnouncement(outcomes.map((outcome) => outcome.title).join('. '));

  return (
    <>
      <MenuRow
        icon="notifications"
        title="Send a test notification"
        caption={isPending ? 'Sending…' : 'Goes to your phone only, the way an alarm does'}
        onPress={() => {
          if (!isPending) mutate({ test_id: createId() });
        }}
      />
      {(data || error) && (
        <View style={styles.outcomes}>
          <ErrorCallout error={error} />
          {outcomes.map(({ isSuccess, title, message }) => (
            <Callout
              key={title}
              tone={isSuccess ? 'safe' : 'caution'}
              title={title}
              message={message}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  outcomes: { gap: 8, paddingBottom: 12 },
});
