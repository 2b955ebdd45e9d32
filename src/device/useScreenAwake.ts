import { noop } from 'es-toolkit';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

export function useScreenAwake(): void {
  useEffect(() => {
    // A browser may deny the wake lock, which must not disturb the screen that asked for it.
    const activation = activateKeepAwakeAsync().catch(noop);
    return () => void activation.then(() => deactivateKeepAwake()).catch(noop);
  }, []);
}
