import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../config/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, IconSquare, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface MenuRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  caption?: string;
  onPress: () => void;
}

export function MenuRow({ icon, tone, title, caption, onPress }: MenuRowProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconSquare name={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        {Boolean(caption) && (
          <AppText variant="caption" tone="secondary">
            {caption}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" tone="secondary" size={18} />
    </Touchable>
  );
}

/** A card of rows with a rule between them. */
export function MenuGroup({ children }: PropsWithChildren): ReactNode {
  const ruleStyle = { borderTopWidth: 1, borderColor: useTheme().border };
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && ruleStyle}>{child}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 0, gap: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  text: { flex: 1 },
});
