import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../api/errors';
import { useTheme } from '../hooks/useTheme';
import { useAppSelector } from '../store/hooks';
import { selectIsOffline } from '../store/slices/connectionSlice';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <Icon name={icon} tone="secondary" size={48} />
      <AppText variant="strong" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText tone="secondary" isCentered>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

/** A spinner, or an explanation when nothing can load because the app is offline. */
export function LoadingState(): ReactNode {
  const theme = useTheme();
  if (useAppSelector(selectIsOffline)) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Not loaded yet"
        message="This will appear when you are back online."
      />
    );
  }
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label="Loading" size="large" color={theme.link} />
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  return (
    <Card role="alert" style={styles.state}>
      <Icon name="alert-circle-outline" tone="danger" size={48} />
      <AppText isCentered>{getErrorMessage(error)}</AppText>
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: 10, paddingVertical: 28, paddingHorizontal: 16 },
});
