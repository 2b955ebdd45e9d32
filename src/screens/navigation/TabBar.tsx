import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { CONTENT_COLUMN } from '../../config/layout';
import { useTheme } from '../../hooks/useTheme';
import type { TabRoutes } from './routes';

const TABS = {
  Actions: { label: 'Actions', icon: 'grid' },
  Events: { label: 'Events', icon: 'time' },
  RollCalls: { label: 'Roll Calls', icon: 'clipboard' },
  District: { label: 'District', icon: 'business' },
  Profile: { label: 'Profile', icon: 'person' },
} as const satisfies Record<keyof TabRoutes, unknown>;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const theme = useTheme();
  const colors = { backgroundColor: theme.card, borderColor: theme.border };
  return (
    <View style={[styles.bar, colors, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[CONTENT_COLUMN, styles.tabs]}>
        {state.routes.map((route, index) => {
          const { label, icon } = TABS[route.name as keyof TabRoutes];
          const isSelected = index === state.index;
          const tone = isSelected ? 'link' : 'secondary';
          const badge = descriptors[route.key]?.options.tabBarBadge;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              aria-label={badge ? `${label}, ${badge} open` : label}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              {isSelected && <View style={[styles.marker, { backgroundColor: theme.link }]} />}
              <Icon name={isSelected ? icon : `${icon}-outline`} tone={tone} />
              <AppText variant="badge" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {label}
              </AppText>
              {Boolean(badge) && (
                <View style={[styles.badge, { backgroundColor: theme.dangerFill }]}>
                  <AppText variant="badge" tone="onFill" isCentered maxFontSizeMultiplier={1.2}>
                    {badge}
                  </AppText>
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: 8 },
  marker: { position: 'absolute', top: -1, width: '60%', height: 2, borderRadius: 1 },
  badge: {
    position: 'absolute',
    top: 4,
    left: '55%',
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: 9,
  },
});
