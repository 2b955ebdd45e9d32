import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'brandGradientEnd', border: 'brandGradientEnd', tone: 'onFill' },
  safe: { fill: 'safeFill', border: 'safeFill', tone: 'onFill' },
  danger: { fill: 'dangerFill', border: 'dangerFill', tone: 'onFill' },
  outline: { fill: 'card', border: 'border', tone: 'link' },
  dangerOutline: { fill: 'card', border: 'border', tone: 'danger' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** For emergency controls. */
  isLarge?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  /** For when `label` alone does not say what the button acts on. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLarge,
  isLoading,
  disabled,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const { fill, border, tone } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: theme[fill], borderColor: theme[border] },
        isLarge && styles.large,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={theme[tone]} />}
      {icon && !isLoading && <Icon name={icon} tone={tone} size={isLarge ? 28 : 20} />}
      <AppText variant={isLarge ? 'title' : 'strong'} tone={tone} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Lays buttons out side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.rowItem}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: 12,
    borderWidth: 1,
  },
  large: { minHeight: 76, borderRadius: 16 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  rowItem: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
