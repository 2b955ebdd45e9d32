import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import {
  isSignedOff,
  NOTE_FIELDS,
  NOTE_LABELS,
  reviewSchema,
  type ReportView,
} from '../../../../domain/reports/eventReport';
import { Callout } from '../../../components/Callout';
import { FormSheet } from '../../../components/form/FormSheet';
import { useServerForm } from '../../../components/form/useServerForm';
import { useReportMutation } from '../useReports';
import { ReasonField } from './DrillKindFields';
import { NoteFields } from './NoteFields';

interface Props {
  view: ReportView;
  onClose: () => void;
}

export function ReportNotesSheet({ view: { report, targets }, onClose }: Props): ReactNode {
  const [initialReview] = useState(report.review);
  const saveReview = useReportMutation('saveReview');
  const form = useServerForm({
    schema: reviewSchema,
    initialValues: initialReview,
    save: (_values, changes) =>
      saveReview.mutateAsync({
        event_id: report.id,
        review: { ...report.review, ...changes },
        previous_review: report.review,
      }),
    onSaved: onClose,
  });
  const isSaving = saveReview.isPending || saveReview.isSuccess;
  const fieldsChangedElsewhere = NOTE_FIELDS.filter(
    (field) => !isSaving && report.review[field] !== initialReview[field],
  );

  return (
    <FormProvider {...form}>
      <FormSheet title="Notes" form={form} onClose={onClose}>
        {isSignedOff(report) && (
          <Callout tone="link" title="After a change, the report needs signing off again." />
        )}
        {report.is_drill && <ReasonField type={report.type} targets={targets} />}
        <NoteFields />
        {fieldsChangedElsewhere.map((field) => (
          <Callout
            key={field}
            tone="caution"
            title={`${NOTE_LABELS[field]}, as saved since you opened this`}
            message={report.review[field]}
          />
        ))}
      </FormSheet>
    </FormProvider>
  );
}
