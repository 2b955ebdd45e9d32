import { rawTimeZones } from '@vvo/tzdb';
import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { joinDetails } from '../../../domain/text';
import { PickerField } from './PickerField';

// The United States comes first, so that most districts need no search.
const OPTIONS = sortBy(rawTimeZones, [(zone) => (zone.countryCode === 'US' ? 0 : 1)]).map(
  (zone) => ({
    id: zone.name,
    title: formatZone(zone.name, zone.alternativeName),
    caption: joinDetails(zone.name, zone.mainCities.slice(0, 3).join(', ')),
  }),
);

function formatZone(name: string, commonName: string): string {
  const city = name.split('/').at(-1)?.replaceAll('_', ' ');
  return `${commonName} (${city})`;
}

/** Such as "Central Time (Chicago)". */
export function formatTimezone(name: string): string {
  const zone = rawTimeZones.find(({ group }) => group.includes(name));
  return zone ? formatZone(name, zone.alternativeName) : name;
}

interface Props {
  /** An IANA timezone name; null or empty until one is chosen. */
  value: string | null;
  onChange: (timezone: string) => void;
  error?: string | null;
}

export function TimezonePicker({ value, onChange, error }: Props): ReactNode {
  return (
    <PickerField
      label="Timezone"
      icon="time"
      options={OPTIONS}
      valueText={value ? formatTimezone(value) : 'Choose a timezone'}
      onSelect={onChange}
      error={error}
    />
  );
}
