import { z } from 'zod';
import { ACTION_TYPES } from '../actions/actionType';
import { safetyEventSchema } from '../events/event';
import { timestampSchema } from '../fields';
import type { Device } from './device';

/** Each name is a file `assets/sounds/<name>.wav`. */
export const SOUND_NAMES = [
  ...ACTION_TYPES.map((type) => `alarm_${type}` as const),
  'chime',
] as const;
export type SoundName = (typeof SOUND_NAMES)[number];

export const noticeKindSchema = z.enum([
  'start',
  'need_help',
  'now_safe',
  'message',
  'roll_call',
  'still_open',
  'mistake',
  'end',
]);
export type NoticeKind = z.infer<typeof noticeKindSchema>;

/** Enough of an event for the app to show it without a connection. */
export const pushedAlarmSchema = safetyEventSchema
  .pick({ school_id: true, type: true, started_by: true, alarm_count: true })
  .extend({ last_alarm_at: timestampSchema });

export const pushPayloadSchema = z.object({
  kind: z.enum([...noticeKindSchema.options, 'test']),
  isDrill: z.boolean(),
  title: z.string(),
  body: z.string(),
  /** Null only for the notification test. */
  eventId: z.string().nullable(),
  /** Only in a "start". */
  alarm: pushedAlarmSchema.optional(),
  /** Equal for a push and the listener update about the same occurrence, which sounds once. */
  notificationId: z.string(),
  /** A push replaces an earlier one with the same collapse id. */
  collapseId: z.string(),
  /** "silent" means no sound and no vibration. */
  urgency: z.enum(['critical', 'normal', 'silent']),
  sound: z.enum(SOUND_NAMES).nullable(),
  ttlSeconds: z.number(),
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;

/** Only "failed" is worth another attempt. */
export type SendStatus = 'accepted' | 'failed' | 'rejected' | 'unregistered' | 'not_configured';

export interface DeviceSendResult {
  device: Device;
  status: SendStatus;
}

export interface PushGateway {
  register(accountId: string): Promise<void>;
  unregister(): Promise<void>;
  /** Returns a function that removes `handler`. */
  onReceive(handler: (payload: PushPayload) => void): () => void;
  /** Sends to those of the already loaded `devices` that belong to `accountIds`. */
  send(
    accountIds: readonly string[],
    payload: PushPayload,
    devices: readonly Device[],
  ): Promise<DeviceSendResult[]>;
}

/** The half of the gateway that runs in the app. */
export type PushReceiver = Omit<PushGateway, 'send'>;

/** The half of the gateway that runs in Cloud Functions. */
export type PushSender = Pick<PushGateway, 'send'>;
