import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omit it for a chip that acts instead of selecting. */
  isSelected?: boolean;
  isFilled?: boolean;
  icon?: IconName;
}

export function Chip({
  label,
  onPress,
  isSelected,
  isFilled = isSelected,
  icon,
}: ChipProps): ReactNode {
  const theme = useTheme();
  const tone = isFilled ? 'onFill' : 'text';
  const iconName = isSelected ? 'checkmark' : icon;
  const colors = isFilled
    ? { backgroundColor: theme.brand, borderColor: theme.link }
    : { backgroundColor: theme.card, borderColor: theme.border };
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, colors]}>
        {iconName && <Icon name={iconName} tone={tone} size={16} />}
        <AppText variant="label" tone={tone}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

interface ChipRowProps extends PropsWithChildren {
  label: string;
  /** Scrolls sideways instead of wrapping. */
  isSingleLine?: boolean;
}

export function ChipRow({ label, isSingleLine, children }: ChipRowProps): ReactNode {
  if (!isSingleLine) {
    return (
      <View role="group" aria-label={label} style={[styles.row, styles.wrapping]}>
        {children}
      </View>
    );
  }
  return (
    <View role="group" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: 38,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: 18,
    borderWidth: 1,
  },
  row: { flexDirection: 'row', columnGap: 8 },
  wrapping: { flexWrap: 'wrap' },
});
