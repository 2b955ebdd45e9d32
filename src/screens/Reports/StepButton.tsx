import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconSquare, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';

interface Props {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

export function StepButton({ icon, label, disabled, onPress }: Props): ReactNode {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.button}>
      <IconSquare name={icon} tone={disabled ? 'secondary' : 'link'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
