import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACTION_LABELS } from '../../../domain/actions/actionType';
import { formatEventTitle, type EventKind } from '../../../domain/events/event';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ACTION_ICONS } from '../../config/actions';
import { useTheme } from '../../hooks/useTheme';

/** States in large type what is being started, and whether it is real. */
export function ActionHeadline({ event }: { event: EventKind }): ReactNode {
  const theme = useTheme();
  const tone = event.is_drill ? 'onGold' : 'onFill';
  const backgroundColor = event.is_drill ? theme.gold : theme.actionFills[event.type];
  return (
    <View style={[styles.headline, { backgroundColor }]}>
      <Icon name={ACTION_ICONS[event.type]} tone={tone} size={32} />
      <AppText variant="display" tone={tone} isCentered maxFontSizeMultiplier={1.5}>
        {event.is_drill ? formatEventTitle(event) : `Real ${ACTION_LABELS[event.type]}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingVertical: 20,
    paddingHorizontal: 8,
    borderRadius: 16,
  },
});
