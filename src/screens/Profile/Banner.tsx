import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { HeaderPill } from '../../components/layout/ScreenHeader';
import { useTheme } from '../../hooks/useTheme';

interface Props extends PropsWithChildren {
  title: string;
  subtitle: string;
  pillText: string;
}

/** A curved navy panel with `children`, an avatar or the logo, above its text. */
export function Banner({ title, subtitle, pillText, children }: Props): ReactNode {
  const theme = useTheme();
  return (
    <LinearGradient colors={[theme.brand, theme.brandGradientEnd]} style={styles.banner}>
      {children}
      <View style={styles.titles}>
        <AppText variant="title" tone="onFill" isCentered>
          {title}
        </AppText>
        <AppText tone="onFill" isCentered selectable>
          {subtitle}
        </AppText>
      </View>
      <HeaderPill>
        <AppText variant="overline" tone="onFill" isCentered>
          {pillText}
        </AppText>
      </HeaderPill>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    gap: 10,
    padding: 18,
    borderRadius: 16,
    borderBottomLeftRadius: 40,
    borderBottomRightRadius: 40,
  },
  titles: { alignSelf: 'stretch', gap: 2 },
});
