import type { ReactNode } from 'react';
import { useIsSoundBlocked } from '../../device/sound/useIsSoundBlocked';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import { selectIsQuiet } from '../../store/slices/eventsSlice';
import { WarningStrip } from './WarningStrip';

export function SoundPrompt(): ReactNode {
  const { sound } = useServices();
  const isQuiet = useAppSelector(selectIsQuiet);
  if (!useIsSoundBlocked()) return null;
  return (
    <WarningStrip
      icon="volume-mute"
      text="Turn on sound"
      onPress={() => {
        // The press itself unblocks sound. The chime only confirms it.
        if (!isQuiet) sound.play('chime');
      }}
    />
  );
}
