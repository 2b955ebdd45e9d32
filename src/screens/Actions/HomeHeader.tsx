import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Logo } from '../../components/Logo';
import { CONTENT_COLUMN } from '../../config/layout';
import { useTheme } from '../../hooks/useTheme';

export function HomeHeader({ subtitle }: { subtitle: string }): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[theme.brand, theme.brandGradientEnd]}
      style={[styles.header, { paddingTop: insets.top + 14 }]}
    >
      <View style={[CONTENT_COLUMN, styles.row]}>
        <Logo size={48} />
        <View style={styles.titles}>
          <AppText role="heading" variant="title" tone="onFill" numberOfLines={1}>
            Musterbell
          </AppText>
          <AppText variant="label" tone="gold" numberOfLines={1}>
            {subtitle}
          </AppText>
        </View>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 18, borderBottomLeftRadius: 40, borderBottomRightRadius: 40 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 22 },
  titles: { flex: 1 },
});
