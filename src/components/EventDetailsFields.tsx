import type { ReactNode } from 'react';
import type { ActionType } from '../../domain/actions/actionType';
import { REASON_OPTIONS, type EventDetails } from '../../domain/events/eventDetails';
import { TEXT_LIMITS } from '../../domain/fields';
import { LocationChips } from './LocationChips';
import { OptionChips } from './OptionChips';

const REASON_LABELS: Partial<Record<ActionType, string>> = {
  evacuate: 'Reason',
  shelter: 'Hazard',
  assistance: 'Kind of help',
};

const DESTINATIONS = ['Assembly point', 'Playing field', 'Parking lot', 'Off-site location'];

interface Props {
  type: ActionType;
  details: EventDetails;
  onChange: (details: EventDetails) => void;
}

export function EventDetailsFields({ type, details, onChange }: Props): ReactNode {
  const reasonLabel = REASON_LABELS[type];
  return (
    <>
      <LocationChips
        label="Where"
        value={details.location}
        onChange={(location) => onChange({ ...details, location })}
      />
      {reasonLabel !== undefined && (
        <OptionChips
          label={reasonLabel}
          options={REASON_OPTIONS[type]}
          maxLength={TEXT_LIMITS.eventDetail}
          value={details.reason}
          onChange={(reason) => onChange({ ...details, reason })}
        />
      )}
      {type === 'evacuate' && (
        <OptionChips
          label="Go to"
          options={DESTINATIONS}
          maxLength={TEXT_LIMITS.eventDetail}
          value={details.destination}
          onChange={(destination) => onChange({ ...details, destination })}
        />
      )}
    </>
  );
}
