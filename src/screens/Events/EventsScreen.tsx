import { subDays } from 'date-fns';
import type { ReactNode } from 'react';
import { SectionList } from 'react-native';
import { RECENT_EVENT_LIMIT } from '../../api/events';
import { AppText } from '../../components/AppText';
import { Screen, SCREEN_CONTENT } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { EmptyState, LoadingState } from '../../components/ListStates';
import { MenuGroup } from '../../components/MenuRow';
import { DrillLogRow } from '../../components/PreparednessRows';
import { SectionLabel } from '../../components/SectionLabel';
import { useAccount } from '../../hooks/useAccount';
import { useServerTime } from '../../hooks/useClock';
import { useAppSelector } from '../../store/hooks';
import {
  RECENT_DAYS,
  selectActiveEvents,
  selectRecentEvents,
} from '../../store/slices/eventsSlice';
import { EventRow } from './EventRow';

export function EventsScreen(): ReactNode {
  const { role } = useAccount();
  const earliestTime = subDays(useServerTime(60_000), RECENT_DAYS).getTime();
  const activeEvents = useAppSelector(selectActiveEvents);
  const recentEvents = useAppSelector(selectRecentEvents)?.filter(
    (event) => event.created_at >= earliestTime,
  );
  const endedCount = recentEvents?.filter((event) => event.state === 'ended').length;
  const sections = [
    { title: 'Active', data: activeEvents },
    { title: 'Recent', data: recentEvents ?? [] },
  ].filter((section) => section.data.length > 0);

  return (
    <Screen header={<ScreenHeader title="Events" subtitle="Active and the last 30 days" />}>
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={SCREEN_CONTENT}
        ListHeaderComponent={
          role === 'staff' ? null : (
            <MenuGroup>
              <DrillLogRow />
            </MenuGroup>
          )
        }
        renderSectionHeader={({ section }) => <SectionLabel>{section.title}</SectionLabel>}
        renderItem={({ item }) => <EventRow event={item} />}
        ListEmptyComponent={
          recentEvents ? (
            <EmptyState icon="time-outline" title="No events in the last 30 days." />
          ) : (
            <LoadingState />
          )
        }
        ListFooterComponent={
          endedCount === RECENT_EVENT_LIMIT ? (
            <AppText variant="caption" tone="secondary" isCentered>
              Only the newest {RECENT_EVENT_LIMIT} ended events are listed.
            </AppText>
          ) : null
        }
      />
    </Screen>
  );
}
