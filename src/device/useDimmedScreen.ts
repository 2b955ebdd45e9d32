import * as Brightness from 'expo-brightness';
import { useEffect } from 'react';
import { Platform } from 'react-native';

const DIMMED_BRIGHTNESS = 0.15;

/** Resolves to the brightness before dimming, or to null where it cannot be set. */
async function dimScreen(): Promise<number | null> {
  if (!(await Brightness.isAvailableAsync())) return null;
  const brightness = await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(Math.min(brightness, DIMMED_BRIGHTNESS));
  return brightness;
}

async function restoreBrightness(brightness: number | null): Promise<void> {
  if (brightness === null) return;
  if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
  else await Brightness.setBrightnessAsync(brightness);
}

export function useDimmedScreen(isDimmed: boolean): void {
  useEffect(() => {
    if (!isDimmed) return;
    const dimming = dimScreen();
    return () => void dimming.then(restoreBrightness).catch(console.warn);
  }, [isDimmed]);
}
