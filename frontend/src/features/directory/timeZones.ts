import type { Option } from '@/components/option';

const COMMON_TIME_ZONE_LABELS: Record<string, string> = {
  'America/New_York': 'Eastern time',
  'America/Chicago': 'Central time',
  'America/Denver': 'Mountain time',
  'America/Phoenix': 'Arizona time',
  'America/Los_Angeles': 'Pacific time',
  'America/Anchorage': 'Alaska time',
  'Pacific/Honolulu': 'Hawaii time',
};

function getCityName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

export function getTimeZoneLabel(timeZone: string): string {
  return COMMON_TIME_ZONE_LABELS[timeZone] ?? `${getCityName(timeZone)} time`;
}

function describeTimeZone(timeZone: string): string {
  return timeZone in COMMON_TIME_ZONE_LABELS
    ? getCityName(timeZone)
    : timeZone.replaceAll('_', ' ').split('/').reverse().join(', ');
}

/** The common zones, then `currentName`, then the other cities among the IANA `names`. */
export function buildTimeZoneOptions(
  currentName: string,
  names: readonly string[] = [],
): Option<string>[] {
  const cityNames = names.filter((name) => name.includes('/') && !name.startsWith('Etc/'));
  const uniqueNames = new Set([...Object.keys(COMMON_TIME_ZONE_LABELS), currentName, ...cityNames]);
  return [...uniqueNames].map((name) => ({
    value: name,
    label: getTimeZoneLabel(name),
    description: describeTimeZone(name),
  }));
}
