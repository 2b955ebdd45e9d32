import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ACTION_LABELS, type ActionType } from '../../domain/actions/actionType';
import { ACTION_CAPTIONS, ACTION_ICONS } from '../config/actions';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { IconSquare } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  types: ActionType[];
  onSelect: (type: ActionType) => void;
}

export function ActionGrid({ types, onSelect }: Props): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  // Three rows fill what the header, one banner and the tab bar leave.
  const minHeight = clamp((height - insets.top - insets.bottom - 250) / 3, 104, 190);
  return (
    <View style={styles.grid}>
      {types.map((type) => (
        <View key={type} style={styles.cell}>
          <Touchable
            aria-label={ACTION_LABELS[type]}
            accessibilityHint={ACTION_CAPTIONS[type]}
            onPress={() => onSelect(type)}
            style={[styles.tile, { minHeight, backgroundColor: theme.actionFills[type] }]}
          >
            <IconSquare name={ACTION_ICONS[type]} tone="onFill" size={44} />
            <View>
              <AppText variant="title" tone="onFill">
                {ACTION_LABELS[type]}
              </AppText>
              <AppText variant="caption" tone="onFill">
                {ACTION_CAPTIONS[type]}
              </AppText>
            </View>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -5 },
  // Two columns, or one when large text makes a label wider than half the screen.
  cell: { flexGrow: 1, minWidth: '49.9%', maxWidth: '100%', padding: 5 },
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 4,
    padding: 12,
    borderRadius: 12,
  },
});
