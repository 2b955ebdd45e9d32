import { z } from 'zod';
import type { ActionType } from '../actions/actionType';
import { createRequiredTextSchema, TEXT_LIMITS } from '../fields';
import { joinDetails } from '../text';

export const eventDetailsSchema = z.object({
  location: createRequiredTextSchema('Place', TEXT_LIMITS.location).nullable(),
  /** The kind of Assistance, the hazard for Shelter or the reason for Evacuate. */
  reason: createRequiredTextSchema('Reason', TEXT_LIMITS.eventDetail).nullable(),
  destination: createRequiredTextSchema('Destination', TEXT_LIMITS.eventDetail).nullable(),
});
export type EventDetails = z.infer<typeof eventDetailsSchema>;

export const EMPTY_DETAILS: EventDetails = { location: null, reason: null, destination: null };

export const REASON_OPTIONS: Record<ActionType, readonly string[]> = {
  hold: [],
  secure: [],
  lockdown: [],
  evacuate: ['Fire', 'Gas leak', 'Bomb threat', 'Flooding'],
  shelter: ['Tornado', 'Earthquake', 'Severe weather', 'Chemical spill'],
  assistance: ['Medical', 'Fight', 'Behavior', 'Missing student', 'Unknown visitor'],
};

/** One line such as "Fire · Kitchen · Go to Front lot"; empty when no detail is set. */
export function formatEventDetails({ reason, location, destination }: EventDetails): string {
  return joinDetails(reason, location, destination && `Go to ${destination}`);
}
