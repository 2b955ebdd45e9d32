import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { ApplyRequest, ImportResult } from '../../../../domain/rosterImport/importCallables';
import type { ImportPreview } from '../../../../domain/rosterImport/preview';
import { formatCount, joinDetails } from '../../../../domain/text';
import { getErrorMessage, getRefusal } from '../../../api/errors';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { ScreenScroll } from '../../../components/layout/Screen';
import { ErrorState, LoadingState } from '../../../components/ListStates';
import { MenuGroup, MenuRow } from '../../../components/MenuRow';
import { useServices } from '../../../hooks/useServices';
import { ProgressStep } from '../ProgressStep';
import { ApplyFooter } from './ApplyFooter';
import { ColumnMapping } from './ColumnMapping';
import { PreviewSections } from './PreviewSections';
import { useImportReview, type FileSelection } from './useImportReview';

interface Props {
  selection: FileSelection;
  applying: UseMutationResult<ImportResult, Error, ApplyRequest>;
  onRestart: () => void;
}

export function ReviewStep({ selection, applying, onRestart }: Props): ReactNode {
  const { files } = selection;
  const { createId } = useServices();
  const review = useImportReview(selection);
  const { options, previewQuery } = review;
  const { data: result, error } = previewQuery;
  const preview = result?.status === 'ready' ? result : undefined;

  function applyPreview({ unmatched_schools }: ImportPreview, leaverIds: string[]): void {
    const timezoneEntries = unmatched_schools
      .map(({ source_id }) => [source_id, review.getTimezone(source_id)])
      .filter(([, timezone]) => timezone);
    applying.mutate({
      ...options,
      files,
      import_id: createId(),
      timezones: Object.fromEntries(timezoneEntries),
      confirmed_leaver_ids: leaverIds,
    });
  }

  if (applying.isPending) return <ProgressStep importId={applying.variables.import_id} />;
  return (
    <>
      <ScreenScroll>
        <MenuGroup>
          <MenuRow
            icon="document-text"
            title={files[0] && !files[1] ? files[0].name : formatCount(files.length, 'file')}
            caption={joinDetails(preview?.format_name, 'Change file')}
            onPress={onRestart}
          />
        </MenuGroup>
        {previewQuery.isPending && <LoadingState />}
        {error && getRefusal(error) && (
          <Callout tone="danger" title="This cannot be imported" message={getErrorMessage(error)}>
            <Button label="Choose other files" variant="outline" onPress={onRestart} />
          </Callout>
        )}
        {error && !getRefusal(error) && <ErrorState error={error} onRetry={previewQuery.refetch} />}
        {result?.status === 'needs_columns' && (
          <Callout tone="caution" title="Check the columns" message={result.message} />
        )}
        {result?.list && (
          <ColumnMapping
            layout={result.list}
            mapping={options.list_mapping ?? result.list.mapping}
            onChange={(list_mapping) => review.changeOptions({ list_mapping })}
          />
        )}
        {preview && <PreviewSections preview={preview} review={review} />}
      </ScreenScroll>
      {preview && (
        <ApplyFooter
          preview={preview}
          review={review}
          error={applying.error}
          onApply={(leaverIds) => applyPreview(preview, leaverIds)}
        />
      )}
    </>
  );
}
