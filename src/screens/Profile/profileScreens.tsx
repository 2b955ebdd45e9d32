import type { ReactNode } from 'react';
import { Stack } from '../navigation/stack';
import { AboutScreen } from './AboutScreen';
import { HelpScreen } from './HelpScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SoundCheckScreen } from './SoundCheckScreen';

export type ProfileRoutes = {
  SoundCheck: undefined;
  Help: undefined;
  Privacy: undefined;
  About: undefined;
};

export const profileScreens: ReactNode = (
  <>
    <Stack.Screen name="SoundCheck" component={SoundCheckScreen} />
    <Stack.Screen name="Help" component={HelpScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </>
);
