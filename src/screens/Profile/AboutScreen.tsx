import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Screen, ScreenScroll } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Logo } from '../../components/Logo';
import { Banner } from './Banner';
import { TopicCard } from './TopicCard';

export function AboutScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="About" />}>
      <ScreenScroll>
        <Banner
          title="Musterbell"
          subtitle="Raise the alarm. Account for everyone."
          pillText={`Version ${Constants.expoConfig?.version}`}
        >
          <Logo size={80} />
        </Banner>
        <TopicCard icon="notifications" title="What it does">
          School staff start a safety action, say that they are safe or need help, talk and take
          roll. Leaders see who is still unaccounted for.
        </TopicCard>
        <TopicCard icon="call" tone="danger" title="What it does not replace">
          Musterbell supports your district’s procedures. It does not contact emergency services,
          and does not replace emergency calls, building alarms or local protocols.
        </TopicCard>
        <TopicCard icon="business" title="Who runs it">
          Your district decides who can sign in, which actions are offered and what each procedure
          says.
        </TopicCard>
      </ScreenScroll>
    </Screen>
  );
}
