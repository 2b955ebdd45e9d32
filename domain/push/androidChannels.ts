import type { SoundName } from './pushGateway';

/** The manifest's default channel, which FCM uses for a push whose own channel does not exist. */
export const SIGNED_OUT_CHANNEL_ID = 'signed_out_v1';

/**
 * The notification channel that plays `sound`, or the silent one for null. Android fixes a
 * channel's sound when it is created, so a change to a channel needs a new version suffix.
 */
export function getAndroidChannelId(sound: SoundName | null): string {
  return `${sound ?? 'silent'}_v1`;
}
