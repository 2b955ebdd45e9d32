import { useSyncExternalStore } from 'react';

function subscribeToGestures(onGesture: () => void): () => void {
  // Deferred, so that the layout does not shift under the click that is being handled.
  const handleGesture = (): void => void setTimeout(onGesture);
  const controller = new AbortController();
  const options = { capture: true, signal: controller.signal };
  window.addEventListener('click', handleGesture, options);
  window.addEventListener('keyup', handleGesture, options);
  return () => controller.abort();
}

/** A browser is mute until the page has had a click or a key press. */
export function useIsSoundBlocked(): boolean {
  return useSyncExternalStore(subscribeToGestures, () => !navigator.userActivation.hasBeenActive);
}
