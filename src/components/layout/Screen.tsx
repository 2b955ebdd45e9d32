import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN } from '../../config/layout';
import { useTheme } from '../../hooks/useTheme';
import { NotificationWarning } from '../NotificationWarning';
import { StorageWarning } from '../outbox/StorageWarning';
import { UnsentItemsStrip } from '../outbox/UnsentItemsStrip';
import { EventBanner } from './EventBanner';
import { OfflineBanner } from './OfflineBanner';
import { SoundPrompt } from './SoundPrompt';
import { useIsTab } from './useIsTab';

/** The `contentContainerStyle` of a screen's scroll view or list. */
export const SCREEN_CONTENT: ViewStyle = { ...CONTENT_COLUMN, gap: 10, padding: 14 };

interface Props extends PropsWithChildren {
  header: ReactNode;
  /** The event that this screen is about, which the banner leaves out. */
  eventId?: string;
}

/** The frame of every signed-in screen: the header, the banners and then `children`. */
export function Screen({ header, eventId, children }: Props): ReactNode {
  const isTab = useIsTab();
  return (
    <View style={[styles.screen, { backgroundColor: useTheme().page }]}>
      {header}
      <View style={[CONTENT_COLUMN, styles.banners]}>
        <EventBanner excludedEventId={eventId} />
        <OfflineBanner />
        <SoundPrompt />
        <StorageWarning />
        <UnsentItemsStrip excludedEventId={eventId} />
        {isTab && <NotificationWarning />}
      </View>
      {children}
    </View>
  );
}

/** Scrolling content that keeps the focused field above the keyboard. */
export function ScreenScroll({ children }: PropsWithChildren): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + 14;
  return (
    <KeyboardAwareScrollView
      bottomOffset={24}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[SCREEN_CONTENT, styles.scrollContent, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** Holds a screen's main action at the bottom, within a thumb's reach. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const theme = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 8);
  return (
    <View style={[styles.footer, { backgroundColor: theme.page, borderColor: theme.border }]}>
      <View style={[CONTENT_COLUMN, styles.footerContent, { paddingBottom }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  banners: { paddingHorizontal: 14 },
  scrollContent: { flexGrow: 1 },
  footer: { borderTopWidth: 1 },
  footerContent: { gap: 6, paddingHorizontal: 14, paddingTop: 8 },
});
