import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Callout } from '../../components/Callout';
import { Icon } from '../../components/Icon';
import { Screen, ScreenScroll } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { MenuGroup } from '../../components/MenuRow';
import { SectionLabel } from '../../components/SectionLabel';
import { Touchable } from '../../components/Touchable';
import { HELP_TOPICS, type HelpTopic } from './helpTopics';
import { TopicCard } from './TopicCard';

function QuestionRow({ question, answer }: HelpTopic): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.question}
      >
        <AppText variant="strong">{question}</AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="secondary" size={18} />
      </Touchable>
      {isExpanded && (
        <AppText tone="secondary" style={styles.answer}>
          {answer}
        </AppText>
      )}
    </>
  );
}

export function HelpScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Help" />}>
      <ScreenScroll>
        <Callout tone="caution" title="In an emergency, call emergency services." />
        <SectionLabel>Common questions</SectionLabel>
        <MenuGroup>
          {HELP_TOPICS.map((topic) => (
            <QuestionRow key={topic.question} {...topic} />
          ))}
        </MenuGroup>
        <TopicCard icon="chatbubbles" title="Another question?">
          Ask your school’s administrator. Your district sets the procedures and manages every
          account.
        </TopicCard>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    paddingVertical: 14,
  },
  answer: { paddingBottom: 14 },
});
