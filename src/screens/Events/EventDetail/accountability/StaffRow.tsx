import type { ReactNode } from 'react';
import type { SafetyEvent } from '../../../../../domain/events/event';
import { describeReach } from '../../../../../domain/push/delivery';
import {
  RESPONSE_LABELS,
  type AccountabilityRow,
} from '../../../../../domain/status/accountability';
import { formatStatusTime } from '../../../../../domain/status/staffStatus';
import { joinDetails } from '../../../../../domain/text';
import { AppText } from '../../../../components/AppText';
import { Badge } from '../../../../components/Badge';
import { RecordRow } from '../../../../components/RecordRow';
import { useTimezone } from '../../../../hooks/useSchool';
import { useStaffName } from '../../../../hooks/useStaffEntry';
import { useTheme } from '../../../../hooks/useTheme';
import { useAppSelector } from '../../../../store/hooks';
import { RESPONSE_TONES } from '../responseTones';

interface Props {
  event: SafetyEvent;
  row: AccountabilityRow;
}

export function StaffRow({ event, row }: Props): ReactNode {
  const { accountId, name, status } = row;
  const theme = useTheme();
  const timezone = useTimezone(event.school_id);
  const directoryName = useStaffName(name === undefined ? accountId : null);
  const delivery = useAppSelector((state) => state.deliveries.lists[event.id]?.rows[0]);
  const receipt = useAppSelector((state) =>
    state.receipts.lists[event.id]?.rows.find(({ account_id }) => account_id === accountId),
  );
  const tone = RESPONSE_TONES[row.state];
  const caption = status
    ? joinDetails(status.location, formatStatusTime(status, event, timezone))
    : describeReach(accountId, receipt, delivery, timezone);
  return (
    <RecordRow
      title={name ?? directoryName}
      lines={[caption]}
      stripeColor={theme[tone]}
      badges={<Badge label={RESPONSE_LABELS[row.state]} tone={tone} />}
    >
      {status?.note && <AppText>{status.note}</AppText>}
    </RecordRow>
  );
}
