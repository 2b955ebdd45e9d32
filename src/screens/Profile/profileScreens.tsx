import type { ReactNode } from 'react';

export type ProfileRoutes = { Help: undefined };

export const profileScreens: ReactNode = null;
