import type { ReactNode } from 'react';

export function DistrictScreen(): ReactNode {
  return null;
}
