import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isAdministrator } from '../../../../domain/accounts/permissions';
import type { SafetyEvent } from '../../../../domain/events/event';
import { AppText } from '../../../components/AppText';
import { EventGate } from '../../../components/EventGate';
import { Screen, SCREEN_CONTENT, ScreenFooter } from '../../../components/layout/Screen';
import { SectionLabel } from '../../../components/SectionLabel';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useAccount } from '../../../hooks/useAccount';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import type { ScreenProps } from '../../navigation/routes';
import { Accountability } from './accountability/Accountability';
import { EventControls } from './controls/EventControls';
import { Composer } from './conversation/Composer';
import { Conversation } from './conversation/Conversation';
import { ConversationShortcuts } from './conversation/ConversationShortcuts';
import { PinnedInstruction } from './conversation/PinnedInstruction';
import { EventHeader } from './EventHeader';
import { EventNotices } from './EventNotices';
import { EventSummary } from './EventSummary';
import { OthersHelpCalls } from './help/HelpCalls';
import { StatusPanel } from './status/StatusPanel';
import { StatusShortcut } from './status/StatusShortcut';
import { useEventScroll } from './useEventScroll';

/** Clears the footer, which rides on top of the keyboard. */
const KEYBOARD_CLEARANCE = 160;

type Props = ScreenProps<'EventDetail'>;

function EventDetail({ event, route }: Props & { event: SafetyEvent }): ReactNode {
  const insets = useSafeAreaInsets();
  const isAdmin = isAdministrator(useAccount(), event);
  const { params } = route;
  // A choice lasts until the screen is navigated to again, as by a tap on a notification.
  const [choice, setChoice] = useState({ params, segment: params.segment });
  const requestedSegment = choice.params === params ? choice.segment : params.segment;
  const segment = (isAdmin && requestedSegment) || 'conversation';
  const { scrollRef, ...scroll } = useEventScroll(segment, params);
  const wasActivated = event.activated_at !== null;
  const showsConversation = wasActivated && segment === 'conversation';
  const isShortScreen = useIsShortScreen();
  const shortcuts = showsConversation && (
    <ConversationShortcuts
      event={event}
      isAtEnd={scroll.isAtEnd}
      onScrollToEnd={scroll.followEnd}
    />
  );

  return (
    <Screen header={<EventHeader event={event} />} eventId={event.id}>
      <View style={styles.body}>
        <KeyboardAwareScrollView
          ref={scrollRef}
          {...scroll.scrollViewProps}
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={SCREEN_CONTENT}
        >
          <View style={styles.section} onLayout={scroll.onSummaryLayout}>
            <EventNotices event={event} arrival={params} />
            <EventSummary event={event} />
          </View>
          <StatusPanel event={event} />
          <PinnedInstruction event={event} />
          <OthersHelpCalls event={event} />
          <EventControls event={event} />
          <View style={styles.section} onLayout={scroll.onSegmentLayout}>
            {wasActivated && isAdmin && (
              <SegmentedControl
                label="Section"
                options={{ conversation: 'Conversation', accountability: 'Accountability' }}
                value={segment}
                onChange={(chosen) => setChoice({ params, segment: chosen })}
              />
            )}
            {wasActivated && !isAdmin && <SectionLabel>Conversation</SectionLabel>}
            {showsConversation && <Conversation event={event} />}
            {isShortScreen && shortcuts}
            {wasActivated && segment === 'accountability' && <Accountability event={event} />}
          </View>
        </KeyboardAwareScrollView>
        {scroll.isPastStatus && <StatusShortcut event={event} onScrollToTop={scroll.scrollToTop} />}
      </View>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter>
          {!isShortScreen && shortcuts}
          {showsConversation && <Composer event={event} onSend={scroll.followEnd} />}
          <AppText variant="caption" tone="secondary" isCentered maxFontSizeMultiplier={1.3}>
            In an emergency, call emergency services.
          </AppText>
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}

export function EventDetailScreen(props: Props): ReactNode {
  return (
    <EventGate
      eventId={props.route.params.eventId}
      renderScreen={(event) => <EventDetail key={event.id} event={event} {...props} />}
    />
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  section: { gap: 10 },
});
