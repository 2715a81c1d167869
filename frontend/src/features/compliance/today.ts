import type { Href } from 'expo-router';

import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/Icon';
import { describeExpiry, LICENSE_KINDS, type LicenseKind } from '@/features/licenses/labels';
import {
  countDaysUntil,
  formatClockTime,
  formatDate,
  formatDayLabel,
  formatRelativeTime,
  formatShortDate,
  formatUpcomingDay,
  getDateKey,
  getDayOffset,
  toZonedTime,
} from '@/lib/dates';
import { formatCount } from '@/lib/text';
import type { Accent } from '@/theme/tokens';

interface MissingLicenseItem {
  kind: 'missing_license';
  id: LicenseKind;
  title: string;
  kindCount: number;
}

type RecordItem = Schemas['TodayItem'];

export type TodayItem = RecordItem | MissingLicenseItem;

interface TodayLine {
  sectionTitle: string;
  icon: IconName;
  tone: Accent;
  href: Href;
  /** Stands below the item's title in the list. */
  detail: string;
  /** Stands for all items of this kind on the card. */
  summary: string;
}

export function listTodayItems({ items, missingLicenseKinds }: Schemas['Today']): TodayItem[] {
  const missingItems = missingLicenseKinds.map((licenseKind): MissingLicenseItem => ({
    kind: 'missing_license',
    id: licenseKind,
    title: LICENSE_KINDS[licenseKind].label,
    kindCount: missingLicenseKinds.length,
  }));
  return [...items, ...missingItems];
}

function describeBooking({ title, time, timeZone }: RecordItem): TodayLine {
  const start = time ?? Date.now();
  const zone = timeZone ?? undefined;
  const clockTime = formatClockTime(start, zone);
  const dayOffset = getDayOffset(start, zone);
  const dayName = dayOffset === 1 ? 'tomorrow' : toZonedTime(start, zone).format('dddd');
  return {
    sectionTitle: 'Next booking',
    icon: 'calendar',
    tone: 'primary',
    href: '/bookings/mine',
    detail: `${formatDayLabel(start, zone)} at ${clockTime}`,
    summary: dayOffset > 0 ? `${title} ${dayName} at ${clockTime}` : `${title} at ${clockTime}`,
  };
}

function describeTraining({ id, kindCount }: RecordItem, day: string, dayCount: number): TodayLine {
  const dueText = formatUpcomingDay(day, dayCount);
  const isOverdue = dayCount < 0;
  const courseSummary = isOverdue ? '1 course overdue' : `1 course due ${dueText}`;
  return {
    sectionTitle: 'Training',
    icon: 'book-open',
    tone: isOverdue ? 'error' : 'primary',
    href: `/assignments/${id}`,
    detail: isOverdue ? `Overdue since ${formatShortDate(day)}` : `Due ${dueText}`,
    summary: kindCount === 1 ? courseSummary : `${formatCount(kindCount, 'course')} due`,
  };
}

function describeLicense({ id, title }: RecordItem, day: string, dayCount: number): TodayLine {
  return {
    sectionTitle: 'Licenses',
    icon: 'award',
    tone: dayCount < 0 ? 'error' : 'warning',
    href: `/licenses/${id}`,
    detail: `${dayCount < 0 ? 'Expired' : 'Expires'} ${formatDate(day)}`,
    summary: `${title.replace('real estate ', '')} ${describeExpiry(dayCount)}`,
  };
}

function describeMissingLicense({ id, kindCount }: MissingLicenseItem): TodayLine {
  const name = id === 'insurance' ? 'E&O insurance' : 'license';
  return {
    sectionTitle: 'Licenses',
    icon: LICENSE_KINDS[id].icon,
    tone: 'warning',
    href: `/licenses/new?kind=${id}`,
    detail: 'Not on file yet',
    summary: `Add your ${kindCount > 1 ? 'license and E&O insurance' : name}`,
  };
}

/** `timeZone` is that of the reader's office, which decides what day it is. */
export function describeItem(item: TodayItem, timeZone: string): TodayLine {
  if (item.kind === 'missing_license') {
    return describeMissingLicense(item);
  }
  const { kind, id, kindCount } = item;
  const day = item.day ?? getDateKey(Date.now(), timeZone);
  const age = formatRelativeTime(item.time ?? Date.now());
  switch (kind) {
    case 'booking':
      return describeBooking(item);
    case 'training':
      return describeTraining(item, day, countDaysUntil(day, timeZone));
    case 'license':
      return describeLicense(item, day, countDaysUntil(day, timeZone));
    case 'escalation':
      return {
        sectionTitle: 'Waiting for your answer',
        icon: 'inbox',
        tone: 'primary',
        href: `/escalations/${id}`,
        detail: `Question · ${age}`,
        summary: `${formatCount(kindCount, 'question')} waiting`,
      };
    case 'post':
    case 'article':
      return {
        sectionTitle: 'Read and confirm',
        icon: 'check-square',
        tone: 'primary',
        href: `/${kind}s/${id}`,
        detail: `${kind === 'post' ? 'Announcement' : 'Article'} · ${age}`,
        summary: `${formatCount(kindCount, kind)} to confirm`,
      };
  }
}

/** The server lists the most urgent item of each kind first. */
function listFirstItems(items: readonly TodayItem[]): TodayItem[] {
  return items.filter((item, index) => item.kind !== items[index - 1]?.kind);
}

export function countUnlistedItems(items: readonly TodayItem[]): number {
  const bookingCount = items.filter(({ kind }) => kind === 'booking').length;
  const taskCount = listFirstItems(items)
    .filter(({ kind }) => kind !== 'booking')
    .reduce((sum, { kindCount }) => sum + kindCount, 0);
  return taskCount + bookingCount - items.length;
}

export function summarizeToday(items: readonly TodayItem[], timeZone: string) {
  const [firstItem, ...otherItems] = listFirstItems(items);
  if (!firstItem) {
    return null;
  }
  const { icon, summary, detail } = describeItem(firstItem, timeZone);
  const otherSummaries = otherItems.map((item) => describeItem(item, timeZone).summary);
  const isTitleInSummary = ['booking', 'license', 'missing_license'].includes(firstItem.kind);
  const ownSubtitle = isTitleInSummary ? detail : firstItem.title;
  return { icon, title: summary, subtitle: otherSummaries.join(' · ') || ownSubtitle };
}
