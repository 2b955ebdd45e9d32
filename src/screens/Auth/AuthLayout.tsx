import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Logo } from '../../components/Logo';
import { useTheme } from '../../hooks/useTheme';

const BAND_PATHS = ['M0 0H100V26L50 40L0 26Z', 'M0 31L50 45L100 31V39L50 53L0 39Z'];

export function AuthLayout({ children }: PropsWithChildren): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const padding = { paddingTop: insets.top + 24, paddingBottom: insets.bottom + 24 };
  return (
    <View style={[styles.screen, { backgroundColor: theme.page }]}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          {BAND_PATHS.map((path) => (
            <Path key={path} d={path} fill={theme.link} fillOpacity={0.06} />
          ))}
        </Svg>
      </View>
      <ScrollView contentContainerStyle={[styles.content, padding]}>
        <View style={styles.brand}>
          <Logo size={104} />
          <AppText role="heading" variant="display" maxFontSizeMultiplier={1.5}>
            Musterbell
          </AppText>
          <AppText isCentered>Raise the alarm. Account for everyone.</AppText>
        </View>
        <Card style={[styles.card, { boxShadow: `0 10px 28px -14px ${theme.backdrop}` }]}>
          {children}
        </Card>
        <AppText variant="caption" tone="secondary" isCentered>
          Musterbell supports your district’s procedures. It does not replace emergency calls,
          emergency services, building alarms or local protocols.
        </AppText>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 28,
    width: '100%',
    maxWidth: 440,
    paddingHorizontal: 20,
  },
  brand: { alignItems: 'center', gap: 10 },
  card: { gap: 12, paddingVertical: 20, paddingHorizontal: 20, borderRadius: 16 },
});
