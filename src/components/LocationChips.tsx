import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { TEXT_LIMITS } from '../../domain/fields';
import { useAccount } from '../hooks/useAccount';
import { OptionChips, type OptionChipsProps } from './OptionChips';

const COMMON_LOCATIONS = ['Front office', 'Cafeteria', 'Gym', 'Library', 'Hallway', 'Outside'];

export function LocationChips(props: Omit<OptionChipsProps, 'options' | 'maxLength'>): ReactNode {
  const options = compact([useAccount().room, ...COMMON_LOCATIONS]);
  return <OptionChips {...props} options={options} maxLength={TEXT_LIMITS.location} />;
}
