import type { ReactNode } from 'react';
import { Stack } from '../navigation/stack';
import { ImportScreen } from './ImportScreen';

export type ImportRoutes = { Import: undefined };

export const importScreens: ReactNode = <Stack.Screen name="Import" component={ImportScreen} />;
