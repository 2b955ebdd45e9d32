import type { ReactNode } from 'react';
import { Screen, ScreenScroll } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { TopicCard } from './TopicCard';

export function PrivacyScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Privacy" subtitle="What is stored, and who sees it" />}>
      <ScreenScroll>
        <TopicCard icon="navigate" tone="safe" title="Your location is never tracked">
          Musterbell does not use GPS and never asks for your location. The only place it knows is a
          room that you or your district typed or chose.
        </TopicCard>
        <TopicCard icon="person" title="About you">
          Your district stores your name, email, role, school and room. For each phone it stores a
          notification address, the app version, whether alerts are allowed, and when the phone last
          checked in.
        </TopicCard>
        <TopicCard icon="chatbubbles" title="During an event">
          The actions you start or cancel, when your app showed the event, your status, calls for
          help, messages and roll calls are kept as the event’s record. Staff at your school can
          read messages. Administrators see your status and note, and the response team sees
          Assistance calls.
        </TopicCard>
        <TopicCard icon="school" title="About students">
          Names, classes, grade, the district’s student ID and roll-call marks are stored.
          Administrators see rosters. Staff see the students on their own roll calls, and can look
          up a student who is with them during an event.
        </TopicCard>
        <TopicCard icon="phone-portrait" title="On this device">
          Recent events and unsent work are kept so that the app opens offline, and are erased when
          you sign out. Notifications never show a student’s name, a note or the text of a message.
        </TopicCard>
        <TopicCard icon="trash" title="When you leave">
          A district administrator can delete your account, with its sign-in and phones. Event
          records, including what you wrote, stay and show you as “Former staff”.
        </TopicCard>
      </ScreenScroll>
    </Screen>
  );
}
