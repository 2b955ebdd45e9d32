import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

interface Props {
  icon: IconName;
  text: string;
  onPress?: () => void;
}

/** A one-line warning under the header. */
export function WarningStrip({ icon, text, onPress }: Props): ReactNode {
  const { caution } = useTheme();
  const style = [styles.strip, { backgroundColor: getTint(caution), borderColor: caution }];
  const content = (
    <>
      <Icon name={icon} tone="caution" size={18} />
      <AppText variant="label">{text}</AppText>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View role="status" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    marginTop: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 12,
    borderWidth: 1,
  },
});
