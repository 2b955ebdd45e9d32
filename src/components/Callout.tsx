import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../api/errors';
import { getTint } from '../config/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const ICONS = {
  link: 'information-circle',
  safe: 'checkmark-circle',
  caution: 'warning',
  danger: 'alert-circle',
} as const;

interface Props extends PropsWithChildren {
  tone: keyof typeof ICONS;
  title: string;
  message?: string;
}

export function Callout({ tone, title, message, children }: Props): ReactNode {
  const color = useTheme()[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.callout, { backgroundColor: getTint(color), borderColor: color }]}
    >
      <View style={styles.heading}>
        <Icon name={ICONS[tone]} tone={tone} size={20} />
        <AppText variant="label">{title}</AppText>
      </View>
      {Boolean(message) && <AppText>{message}</AppText>}
      {children}
    </View>
  );
}

/** Shows why a request failed. Renders nothing while `error` is null. */
export function ErrorCallout({ error }: { error: Error | null }): ReactNode {
  return error && <Callout tone="danger" title={getErrorMessage(error)} />;
}

const styles = StyleSheet.create({
  callout: { gap: 8, padding: 12, borderRadius: 12, borderWidth: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
