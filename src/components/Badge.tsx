import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, type Tone } from '../config/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';

export function Badge({ label, tone = 'text' }: { label: string; tone?: Tone }): ReactNode {
  const theme = useTheme();
  // Grey text on its own tint falls just short of the contrast minimum.
  const textTone = tone === 'secondary' ? 'text' : tone;
  return (
    <View style={[styles.badge, { backgroundColor: getTint(theme[tone]) }]}>
      <AppText variant="badge" tone={textTone}>
        {label}
      </AppText>
    </View>
  );
}

export function DrillBadge(): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: useTheme().gold }]}>
      <AppText variant="overline" tone="onGold">
        DRILL
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: 8, paddingHorizontal: 8, paddingVertical: 4, maxWidth: '100%' },
});
