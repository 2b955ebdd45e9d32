import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Overlay } from './Overlay';
import { Touchable } from './Touchable';

const MAX_WIDTH = 560;

interface Props extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** Rises from the bottom of a phone, and is centred in a wide window. */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useWindowDimensions().width > MAX_WIDTH;
  return (
    <Overlay
      label={title}
      onClose={onClose}
      justifyContent={isWide ? 'center' : 'flex-end'}
      panelStyle={[styles.panel, isWide && styles.widePanel]}
    >
      <View style={[styles.grip, { backgroundColor: theme.border }]} />
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <Touchable aria-label="Close" onPress={onClose} style={styles.close}>
          <Icon name="close" tone="secondary" size={24} />
        </Touchable>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 16 }]}
      >
        {children}
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { width: '100%', maxWidth: MAX_WIDTH, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  widePanel: { borderRadius: 24, marginBottom: 24 },
  grip: { alignSelf: 'center', width: 40, height: 4, marginTop: 8, borderRadius: 2 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 16,
    paddingRight: 6,
  },
  close: { alignItems: 'center', justifyContent: 'center' },
  content: { gap: 12, paddingHorizontal: 16, paddingTop: 4 },
});
