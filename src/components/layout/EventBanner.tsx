import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ACTION_LABELS } from '../../../domain/actions/actionType';
import { formatEventTitle, type SafetyEvent } from '../../../domain/events/event';
import { formatEventDetails } from '../../../domain/events/eventDetails';
import { joinDetails } from '../../../domain/text';
import { ACTION_ICONS } from '../../config/actions';
import { useAccount } from '../../hooks/useAccount';
import { useSchool } from '../../hooks/useSchool';
import { useTheme } from '../../hooks/useTheme';
import { useAppSelector } from '../../store/hooks';
import { selectActiveEvents } from '../../store/slices/eventsSlice';
import { AppText } from '../AppText';
import { DrillBadge } from '../Badge';
import { ElapsedTime } from '../ElapsedTime';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

function BannerRow({ event }: { event: SafetyEvent }): ReactNode {
  const navigation = useNavigation();
  const school = useSchool(event.school_id);
  const isOwnSchool = useAccount().school_id === event.school_id;
  const caption = joinDetails(!isOwnSchool && school?.name, formatEventDetails(event.details));
  return (
    <Touchable
      aria-label={`${formatEventTitle(event)} is active. ${caption}`}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={styles.row}
    >
      <Icon name={ACTION_ICONS[event.type]} tone="onFill" />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="heading" tone="onFill">
            {ACTION_LABELS[event.type]}
          </AppText>
          {event.is_drill && <DrillBadge />}
          <View style={styles.timer}>
            <ElapsedTime since={event.last_alarm_at ?? event.created_at} />
          </View>
        </View>
        {caption !== '' && (
          <AppText variant="caption" tone="onFill" numberOfLines={1}>
            {caption}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" tone="onFill" size={18} />
    </Touchable>
  );
}

/** Lists every active event except `excludedEventId`, which the screen already shows. */
export function EventBanner({ excludedEventId }: { excludedEventId?: string }): ReactNode {
  const theme = useTheme();
  const maxHeight = useWindowDimensions().height * 0.3;
  const events = useAppSelector(selectActiveEvents).filter(({ id }) => id !== excludedEventId);
  if (events.length === 0) return null;
  return (
    <View
      role="alert"
      aria-label="Active events"
      style={[styles.banner, { maxHeight, backgroundColor: theme.dangerFill }]}
    >
      <ScrollView>
        {events.map((event) => (
          <BannerRow key={event.id} event={event} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: 8, borderRadius: 12, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  text: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  timer: { marginLeft: 'auto' },
});
