import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SafetyEvent } from '../../../../../domain/events/event';
import { TEXT_LIMITS } from '../../../../../domain/fields';
import { messageBodySchema } from '../../../../../domain/messages/message';
import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import { TextField } from '../../../../components/TextField';
import { Touchable } from '../../../../components/Touchable';
import { useTheme } from '../../../../hooks/useTheme';
import { useAppDispatch } from '../../../../store/hooks';
import { queueMessage } from '../../../../store/slices/messagesSlice';

interface Props {
  event: SafetyEvent;
  onSend: () => void;
}

export function Composer({ event, onSend }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const [text, setText] = useState('');
  const [hasTriedToSend, setHasTriedToSend] = useState(false);
  const isQueueing = useRef(false);
  const { data: body, error } = messageBodySchema.safeParse(text);
  const showsError = hasTriedToSend || text.length > TEXT_LIMITS.messageBody;

  async function sendText(): Promise<void> {
    setHasTriedToSend(body === undefined);
    if (body === undefined || isQueueing.current) return;
    isQueueing.current = true;
    await dispatch(queueMessage(event, body));
    isQueueing.current = false;
    setText('');
    onSend();
  }

  if (event.state !== 'active') {
    return (
      <>
        {body !== undefined && (
          <AppText selectable tone="caution" numberOfLines={4}>
            Not sent: {body}
          </AppText>
        )}
        <View style={styles.closed}>
          <Icon name="lock-closed" tone="secondary" size={16} />
          <AppText variant="label" tone="secondary">
            This conversation is closed.
          </AppText>
        </View>
      </>
    );
  }
  return (
    <View style={styles.composer}>
      <View style={styles.field}>
        <TextField
          label="Message"
          isLabelHidden
          multiline
          value={text}
          error={showsError ? error?.issues[0]?.message : null}
          onChangeText={(newText) => {
            setText(newText);
            setHasTriedToSend(false);
          }}
          style={styles.input}
        />
      </View>
      <Touchable
        aria-label="Send message"
        onPress={() => void sendText()}
        style={[styles.send, { backgroundColor: theme.brandGradientEnd }]}
      >
        <Icon name="send" tone="onFill" size={20} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  field: { flex: 1 },
  input: { maxHeight: 120, paddingHorizontal: 18, borderRadius: 24 },
  send: { alignItems: 'center', justifyContent: 'center', borderRadius: 24 },
  closed: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
