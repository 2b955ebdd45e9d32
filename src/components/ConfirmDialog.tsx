import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getTint } from '../config/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Button, ButtonRow } from './Button';
import { Icon, type IconName } from './Icon';
import { Overlay } from './Overlay';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
  children,
}: Props): ReactNode {
  const theme = useTheme();
  const tone = isDestructive ? 'danger' : 'link';
  return (
    <Overlay label={title} onClose={onCancel} justifyContent="center" panelStyle={styles.panel}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={[styles.iconCircle, { backgroundColor: getTint(theme[tone]) }]}>
          <Icon name={icon} tone={tone} size={28} />
        </View>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText tone="secondary" isCentered>
          {message}
        </AppText>
        {children}
        <ButtonRow>
          <Button label={cancelLabel} variant="outline" onPress={onCancel} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
        </ButtonRow>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { width: '90%', maxWidth: 420, marginBottom: 24, borderRadius: 16 },
  content: { gap: 12, padding: 20 },
  iconCircle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    borderRadius: 28,
  },
});
