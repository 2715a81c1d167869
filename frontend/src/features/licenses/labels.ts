import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/Icon';
import { formatCount } from '@/lib/text';
import type { Accent } from '@/theme/tokens';

export type LicenseKind = Schemas['LicenseKind'];

export const LICENSE_KINDS: Record<LicenseKind, { label: string; icon: IconName }> = {
  real_estate: { label: 'Real estate license', icon: 'award' },
  insurance: { label: 'E&O insurance', icon: 'umbrella' },
};

export const STATUS_TONES: Record<Schemas['LicenseStatus'], Accent> = {
  valid: 'success',
  expiring: 'warning',
  expired: 'error',
};

export const LICENSE_ERROR_MESSAGES = {
  duplicate_license: 'You already have this entry. Edit it to record a renewal.',
  license_changed: 'This entry was just edited. Check the new details first.',
};

/** "expired", "expires today" or "expires in 26 days" */
export function describeExpiry(dayCount: number): string {
  if (dayCount < 0) {
    return 'expired';
  }
  return dayCount === 0 ? 'expires today' : `expires in ${formatCount(dayCount, 'day')}`;
}

export function getStatusLabel({ status, daysUntilExpiry }: Schemas['LicenseSummary']): string {
  if (status === 'expiring') {
    return daysUntilExpiry === 0 ? 'Expires today' : `${formatCount(daysUntilExpiry, 'day')} left`;
  }
  return status === 'valid' ? 'Valid' : 'Expired';
}
