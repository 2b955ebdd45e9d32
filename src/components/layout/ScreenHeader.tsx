import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, MIN_TARGET_SIZE } from '../../config/layout';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { useIsTab } from './useIsTab';

interface Props {
  title: string;
  subtitle?: string;
  /** A HeaderPill or a HeaderButton. */
  right?: ReactNode;
}

export function ScreenHeader({ title, subtitle, right }: Props): ReactNode {
  const isTab = useIsTab();
  const theme = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { backgroundColor: theme.brand, paddingTop: insets.top + 6 }]}>
      <View style={[CONTENT_COLUMN, styles.row]}>
        <View style={styles.side}>
          {!isTab && (
            <HeaderButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
          )}
        </View>
        <View style={styles.titles}>
          <AppText role="heading" variant="heading" tone="onFill" isCentered numberOfLines={2}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" tone="onFill" isCentered numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </View>
        <View style={[styles.side, styles.right]}>{right}</View>
      </View>
    </View>
  );
}

export function HeaderPill({ children }: PropsWithChildren): ReactNode {
  return <View style={[styles.pill, { backgroundColor: useTheme().fillOverlay }]}>{children}</View>;
}

interface HeaderButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function HeaderButton({ icon, label, onPress }: HeaderButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} tone="onFill" size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 6, borderBottomLeftRadius: 16, borderBottomRightRadius: 16 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 8,
  },
  side: { minWidth: MIN_TARGET_SIZE },
  right: { alignItems: 'flex-end' },
  titles: { flex: 1 },
  pill: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: 16 },
  button: { alignItems: 'center', justifyContent: 'center' },
});
