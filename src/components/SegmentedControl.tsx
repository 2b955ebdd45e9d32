import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  label: string;
  /** The text of each segment, in display order. */
  options: Record<Value, string>;
  value: NoInfer<Value>;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const theme = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: theme.surface, borderColor: theme.border }]}
    >
      {(Object.keys(options) as Value[]).map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[
            styles.segment,
            option === value
              ? { backgroundColor: theme.brand, borderColor: theme.link }
              : { borderColor: theme.surface },
          ]}
        >
          <AppText variant="label" tone={option === value ? 'onFill' : 'text'} isCentered>
            {options[option]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 2, borderRadius: 14, borderWidth: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: 12,
    borderWidth: 1,
  },
});
