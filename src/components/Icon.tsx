import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, type Tone } from '../config/theme';
import { useTheme } from '../hooks/useTheme';
import type { ForegroundTone } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  tone?: ForegroundTone;
  size?: number;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, tone = 'text', size = 22 }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme()[tone]} />;
}

interface IconSquareProps {
  name: IconName;
  tone?: Tone | 'onFill';
  size?: number;
}

export function IconSquare({ name, tone = 'link', size = 40 }: IconSquareProps): ReactNode {
  const theme = useTheme();
  const backgroundColor = tone === 'onFill' ? theme.fillOverlay : getTint(theme[tone]);
  return (
    <View style={[styles.square, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} tone={tone} size={size * 0.55} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
});
