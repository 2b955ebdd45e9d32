import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ImportProgress } from '../../../domain/rosterImport/importCallables';
import { formatCount } from '../../../domain/text';
import { fetchImportProgress } from '../../api/rosterImport';
import { AppText } from '../../components/AppText';
import { ScreenScroll } from '../../components/layout/Screen';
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
  const percent = progress ? Math.round((100 * progress.done_count) / progress.total_count) : 0;

  return (
    <ScreenScroll>
      <StepHeadline icon="sync" title="Importing" message="Keep this screen open until it is done.">
        <View
          accessible
          role="progressbar"
          aria-label="Import progress"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.track, { backgroundColor: theme.border }]}
        >
          <View style={[styles.fill, { width: `${percent}%`, backgroundColor: theme.link }]} />
        </View>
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
  track: { height: 10, borderRadius: 5, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: 5 },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
});
