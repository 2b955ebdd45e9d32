import { useState, type ReactNode } from 'react';
import {
  countMarks,
  findMarksProblem,
  listUnmarked,
  type Marks,
} from '../../../../domain/rollCalls/marks';
import type { RollCall } from '../../../../domain/rollCalls/rollCall';
import { formatCount } from '../../../../domain/text';
import { Button, ButtonRow } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { DeliveryState } from '../../../components/outbox/DeliveryState';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  draftDiscarded,
  markStudents,
  queueSubmission,
  selectQueuedSubmission,
} from '../../../store/slices/rollCallDraftsSlice';
import { selectIsDraftOrphaned } from '../../../store/slices/rollCallsSlice';

const PRESENT = { mark: 'present', with_whom: null } as const;

export function SubmitControls({
  rollCall,
  marks,
}: {
  rollCall: RollCall;
  marks: Marks;
}): ReactNode {
  const dispatch = useAppDispatch();
  const submission = useAppSelector((state) => selectQueuedSubmission(state, rollCall));
  const isOrphaned = useAppSelector((state) => selectIsDraftOrphaned(state, rollCall.id));
  const [hasTriedToSubmit, setHasTriedToSubmit] = useState(false);
  const [isCounting, setIsCounting] = useState(false);
  const unmarked = listUnmarked(rollCall.roster, marks);
  const problem = findMarksProblem(rollCall.roster, marks);
  const headCount = countMarks(rollCall.roster, marks, 'present') + unmarked.length;

  function markRestPresent(): void {
    void dispatch(
      markStudents(rollCall, Object.fromEntries(unmarked.map(({ id }) => [id, PRESENT]))),
    );
    setIsCounting(false);
  }

  function submitIfValid(): void {
    setHasTriedToSubmit(problem !== null);
    if (problem === null) void dispatch(queueSubmission(rollCall));
  }

  if (submission && (submission.refusal === null || isOrphaned))
    return <DeliveryState item={submission} />;
  if (isOrphaned) {
    return (
      <Callout
        tone="caution"
        title="This roll call was reassigned or submitted elsewhere. Your marks can still help."
      >
        <ButtonRow>
          <Button
            label="Discard marks"
            variant="dangerOutline"
            onPress={() => dispatch(draftDiscarded(rollCall.id))}
          />
          <Button label="Send my marks" onPress={() => void dispatch(queueSubmission(rollCall))} />
        </ButtonRow>
      </Callout>
    );
  }
  return (
    <>
      {submission && <DeliveryState item={submission} />}
      {hasTriedToSubmit && problem !== null && <Callout tone="danger" title={problem} />}
      <ButtonRow>
        {unmarked.length > 0 && (
          <Button
            label="Mark the rest present"
            variant="outline"
            onPress={() => setIsCounting(true)}
          />
        )}
        <Button label="Submit" onPress={submitIfValid} />
      </ButtonRow>
      {isCounting && (
        <ConfirmDialog
          icon="people-outline"
          title={`Do you count ${formatCount(headCount, 'student')}?`}
          message="Count the students of this class who are with you now."
          confirmLabel={`Yes, I count ${headCount}`}
          cancelLabel="Go back"
          onConfirm={markRestPresent}
          onCancel={() => setIsCounting(false)}
        />
      )}
    </>
  );
}
