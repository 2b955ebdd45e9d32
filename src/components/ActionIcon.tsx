import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ActionType } from '../../domain/actions/actionType';
import { ACTION_ICONS } from '../config/actions';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';

/** The action's icon on a square of its fill colour. */
export function ActionIcon({ type }: { type: ActionType }): ReactNode {
  return (
    <View style={[styles.square, { backgroundColor: useTheme().actionFills[type] }]}>
      <Icon name={ACTION_ICONS[type]} tone="onFill" />
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    width: 40,
    height: 40,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
