import type { ReactNode } from 'react';

export type ImportRoutes = { Import: undefined };

export const importScreens: ReactNode = null;
