import type { ReactNode } from 'react';

export type DistrictRoutes = { Schools: undefined };

export const districtScreens: ReactNode = null;
