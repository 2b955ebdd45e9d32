import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconSquare, type IconName } from '../../components/Icon';
import type { Tone } from '../../config/theme';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  children: string;
}

/** Focusable, so that a keyboard can scroll a page that holds only text. */
export function TopicCard({ icon, tone, title, children }: Props): ReactNode {
  return (
    <Card tabIndex={0}>
      <View style={styles.heading}>
        <IconSquare name={icon} tone={tone} size={36} />
        <AppText role="heading" aria-level={2} variant="strong">
          {title}
        </AppText>
      </View>
      <AppText tone="secondary">{children}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
