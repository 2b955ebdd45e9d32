import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MenuRow } from './MenuRow';

export function ReadinessRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <MenuRow
      icon="pulse"
      tone="safe"
      title="Readiness"
      caption="Whom an alarm would miss"
      onPress={() => navigation.navigate('Readiness')}
    />
  );
}

export function DrillLogRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <MenuRow
      icon="clipboard"
      tone="caution"
      title="Drill log"
      caption="Past drills and their reports"
      onPress={() => navigation.navigate('DrillLog')}
    />
  );
}
