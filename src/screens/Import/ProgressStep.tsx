import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ImportProgress } from '../../../domain/rosterImport/importCallables';
import { formatCount } from '../../../domain/text';
import { fetchImportProgress } from '../../api/rosterImport';
import { AppText } from '../../components/AppText';
import { ScreenScroll } from '../../components/layout/Screen';
import { ProgressBar } from '../../components/ProgressBar';
import { useScreenAwake } from '../../device/useScreenAwake';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { StepHeadline } from './StepHeadline';

const POLL_INTERVAL_MS = 1000;

export function ProgressStep({ importId }: { importId: string }): ReactNode {
  useScreenAwake();
  const theme = useTheme();
  const { backend } = useServices();
  const { data: progress } = useQuery({
    queryKey: ['importProgress', importId],
    // The server clears the progress just before it answers, which must not empty the bar.
    queryFn: async ({ client, queryKey }) =>
      (await fetchImportProgress(backend, importId)) ??
      client.getQueryData<ImportProgress>(queryKey) ??
      null,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });

  return (
    <ScreenScroll>
      <StepHeadline icon="sync" title="Importing" message="Keep this screen open until it is done.">
        <ProgressBar
          value={progress?.done_count ?? 0}
          max={progress?.total_count ?? 1}
          tone="link"
        />
        <View style={styles.status}>
          <ActivityIndicator aria-hidden color={theme.link} />
          <AppText variant="label">
            {progress
              ? `${progress.done_count.toLocaleString('en-US')} of ${formatCount(progress.total_count, 'change')}`
              : 'Checking the files…'}
          </AppText>
        </View>
      </StepHeadline>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
});
