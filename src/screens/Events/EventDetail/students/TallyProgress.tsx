import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StudentTally } from '../../../../../domain/rollCalls/studentTally';
import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';
import { useTheme } from '../../../../hooks/useTheme';

export function TallyProgress({ tally }: { tally: StudentTally }): ReactNode {
  const theme = useTheme();
  const { accountedCount, totalCount } = tally;
  return (
    <Card>
      <AppText variant="title" isCentered>
        {accountedCount.toLocaleString('en-US')} of {totalCount.toLocaleString('en-US')} accounted
        for
      </AppText>
      <View style={[styles.track, { backgroundColor: theme.border }]}>
        <View style={{ flex: accountedCount, backgroundColor: theme.safe }} />
        <View style={{ flex: totalCount - accountedCount }} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 8, borderRadius: 4, overflow: 'hidden' },
});
