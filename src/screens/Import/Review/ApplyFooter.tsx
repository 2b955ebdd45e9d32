import { sumBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import {
  countChanges,
  UNNAMED_SCHOOL_ID,
  type ImportPreview,
} from '../../../../domain/rosterImport/preview';
import { formatCount } from '../../../../domain/text';
import { getErrorMessage } from '../../../api/errors';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { ScreenFooter } from '../../../components/layout/Screen';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOffline } from '../../../store/slices/connectionSlice';
import { LeaversDialog } from './LeaversDialog';
import type { ImportReview } from './useImportReview';

function findDisabledReason(preview: ImportPreview, review: ImportReview): string | undefined {
  if (review.previewQuery.isFetching) return 'Updating the preview…';
  if (preview.terms.length > 0 && preview.selected_term_ids.length === 0) {
    return 'Choose at least one term.';
  }
  const newSchools = preview.schools.filter((school) => school.is_new);
  for (const { source_id, name } of newSchools.flatMap((school) => school.sources)) {
    if (source_id === UNNAMED_SCHOOL_ID) return 'Choose the school that this list is for.';
    if (!review.getTimezone(source_id)) return `Choose a timezone for ${name}.`;
  }
  const hasChanges = preview.schools.some((school) => school.is_new || school.changes.length > 0);
  return hasChanges ? undefined : 'Everything is already up to date.';
}

function getFootnote({ problems }: ImportPreview): string {
  const rowCount = sumBy(problems, (problem) => problem.row_count);
  return rowCount > 0
    ? `${formatCount(rowCount, 'row')} will be left out.`
    : 'Nothing is saved yet.';
}

interface Props {
  preview: ImportPreview;
  review: ImportReview;
  /** Why the last attempt failed. */
  error: Error | null;
  onApply: (confirmedLeaverIds: string[]) => void;
}

export function ApplyFooter({ preview, review, error, onApply }: Props): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const disabledReason = useAppSelector(selectIsOffline)
    ? 'Importing needs a connection.'
    : findDisabledReason(preview, review);
  const hasLeavers = countChanges(preview.schools, 'leaving') > 0;
  return (
    <ScreenFooter>
      {error && (
        <Callout
          tone="danger"
          title="The import may be incomplete"
          message={`${getErrorMessage(error)} Applying again adds nothing twice.`}
        />
      )}
      <Button
        label="Apply import"
        disabled={disabledReason !== undefined}
        isLoading={review.previewQuery.isFetching}
        onPress={() => (hasLeavers ? setIsConfirming(true) : onApply([]))}
      />
      <AppText aria-live="polite" variant="caption" tone="secondary" isCentered>
        {disabledReason ?? getFootnote(preview)}
      </AppText>
      {isConfirming && (
        <LeaversDialog
          schools={preview.schools}
          onApply={onApply}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ScreenFooter>
  );
}
