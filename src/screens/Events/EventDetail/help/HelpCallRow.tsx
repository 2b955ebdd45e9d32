import type { ReactNode } from 'react';
import { canAnswerCall, type HelpCall } from '../../../../../domain/help/helpCall';
import { helpCallable } from '../../../../../domain/help/helpCallable';
import { joinDetails } from '../../../../../domain/text';
import { formatTime } from '../../../../../domain/time';
import { AppText } from '../../../../components/AppText';
import { Badge } from '../../../../components/Badge';
import { Button, ButtonRow } from '../../../../components/Button';
import { ErrorCallout } from '../../../../components/Callout';
import { RecordRow } from '../../../../components/RecordRow';
import { useAccount } from '../../../../hooks/useAccount';
import { useCallable } from '../../../../hooks/useCallable';
import { useTimezone } from '../../../../hooks/useSchool';
import { useStaffName } from '../../../../hooks/useStaffEntry';
import { useTheme } from '../../../../hooks/useTheme';

function AnswerButtons({ call, isTaker }: { call: HelpCall; isTaker: boolean }): ReactNode {
  const taking = useCallable(helpCallable, 'take');
  const releasing = useCallable(helpCallable, 'release');
  const closing = useCallable(helpCallable, 'close');
  const request = { call_id: call.id };
  return (
    <>
      {call.taken_by === null && (
        <Button
          label="On my way"
          icon="walk"
          isLoading={taking.isPending}
          onPress={() => taking.mutate(request)}
        />
      )}
      {call.taken_by !== null && (
        <ButtonRow>
          {!isTaker && (
            <Button
              label="Take over"
              variant="outline"
              isLoading={taking.isPending}
              onPress={() => taking.mutate({ ...request, replaces_id: call.taken_by })}
            />
          )}
          {isTaker && (
            <Button
              label="I can’t go"
              variant="outline"
              isLoading={releasing.isPending}
              onPress={() => releasing.mutate(request)}
            />
          )}
          <Button
            label="Help given"
            variant="outline"
            isLoading={closing.isPending}
            onPress={() => closing.mutate(request)}
          />
        </ButtonRow>
      )}
      <ErrorCallout error={closing.error ?? (isTaker ? releasing.error : taking.error)} />
    </>
  );
}

export function HelpCallRow({ call }: { call: HelpCall }): ReactNode {
  const theme = useTheme();
  const account = useAccount();
  const timezone = useTimezone(call.school_id);
  const callerName = useStaffName(call.caller_id);
  const takerName = useStaffName(call.taken_by);
  const isTaker = call.taken_by === account.id;
  const takenText = isTaker ? 'You are on the way' : `${takerName} is on the way`;
  const details = joinDetails(call.location, call.note);
  return (
    <RecordRow
      title={call.caller_id === account.id ? 'Your call for help' : `${callerName} needs help`}
      stripeColor={theme.danger}
      badges={<Badge label={formatTime(call.created_at, timezone)} tone="danger" />}
    >
      {details !== '' && <AppText>{details}</AppText>}
      <AppText aria-live="polite" variant="label" tone={call.taken_by ? 'safe' : 'caution'}>
        {call.taken_by ? takenText : 'Nobody has taken this call yet'}
      </AppText>
      {canAnswerCall(account, call) && <AnswerButtons call={call} isTaker={isTaker} />}
    </RecordRow>
  );
}
