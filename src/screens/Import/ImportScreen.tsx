import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import type { ApplyRequest } from '../../../domain/rosterImport/importCallables';
import { applyImport } from '../../api/rosterImport';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { pickUploads } from '../../device/files/pickUploads';
import { useServices } from '../../hooks/useServices';
import { ChooseFilesStep } from './ChooseFilesStep';
import { ResultStep } from './ResultStep';
import { ReviewStep } from './Review/ReviewStep';
import type { FileSelection } from './Review/useImportReview';

export function ImportScreen(): ReactNode {
  const { backend, createId } = useServices();
  const queryClient = useQueryClient();
  const [selection, setSelection] = useState<FileSelection | null>(null);
  // With a gcTime of 0, neither mutation keeps the files in memory after this screen.
  const picking = useMutation({
    mutationFn: pickUploads,
    onSuccess: (files) => setSelection(files && { id: createId(), files }),
    gcTime: 0,
  });
  const applying = useMutation({
    mutationFn: (request: ApplyRequest) => applyImport(backend, request),
    onSettled: () => void queryClient.invalidateQueries(),
    gcTime: 0,
  });

  function restartImport(): void {
    setSelection(null);
    picking.reset();
    applying.reset();
  }

  return (
    <Screen header={<ScreenHeader title="Import" subtitle="Staff, classes and students" />}>
      {!selection && <ChooseFilesStep error={picking.error} onChoose={picking.mutate} />}
      {selection && !applying.data && (
        <ReviewStep selection={selection} applying={applying} onRestart={restartImport} />
      )}
      {applying.data && <ResultStep result={applying.data} onRestart={restartImport} />}
    </Screen>
  );
}
