import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { Tone } from '../../../config/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { StartPhase } from '../../../store/start/startPhase';

const MESSAGES: Record<StartPhase, { title: string; tone: Tone; text: string }> = {
  counting: { title: 'Keep this screen open', tone: 'text', text: 'The alert goes out at zero.' },
  sending: { title: 'Sending…', tone: 'text', text: 'Keep this screen open.' },
  retrying: {
    title: 'NOT SENT',
    tone: 'danger',
    text: 'Nobody has been alerted yet. Still trying: keep this screen open.',
  },
  unconfirmed: {
    title: 'Not confirmed',
    tone: 'caution',
    text: 'The alert may or may not have gone out. Waiting for the server to say.',
  },
  cancelling: {
    title: 'Cancel not confirmed',
    tone: 'caution',
    text: 'The alert may already have gone out. Waiting for the server to say.',
  },
  interrupted: {
    title: 'NOT SENT',
    tone: 'danger',
    text: 'The countdown was interrupted, so nobody was alerted.',
  },
  expired: { title: 'NOT SENT', tone: 'danger', text: 'Nobody was alerted.' },
  refused: { title: 'NOT SENT', tone: 'danger', text: 'Nobody was alerted.' },
};

export function PhaseMessage({ phase }: { phase: StartPhase }): ReactNode {
  const { title, tone, text } = MESSAGES[phase];
  useAnnouncement(phase === 'counting' ? '' : `${title}. ${text}`);
  return (
    <View role="alert" style={styles.message}>
      <AppText variant={phase === 'counting' ? 'title' : 'display'} tone={tone} isCentered>
        {title}
      </AppText>
      <AppText isCentered>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: 6 },
});
