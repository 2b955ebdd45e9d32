import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconSquare, type IconName } from '../../components/Icon';
import type { Tone } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface Props extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function StepHeadline({ icon, tone, title, message, children }: Props): ReactNode {
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <View style={styles.icon}>
        <IconSquare name={icon} tone={tone} size={64} />
      </View>
      <AppText role="heading" aria-level={2} variant="title" isCentered>
        {title}
      </AppText>
      <AppText tone="secondary" isCentered>
        {message}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingVertical: 22 },
  icon: { alignSelf: 'center' },
});
