import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/Icon';
import { ROLE_LABELS } from '@/features/accounts/roles';
import type { Accent } from '@/theme/tokens';

import type { RosterReport } from './adminQueries';

interface RosterRow {
  id: string;
  section: string;
  icon: IconName;
  tone: Accent;
  title: string;
  subtitle: string;
}

function describeRemark({ rowNumber, label, message }: Schemas['RosterRemark']) {
  return {
    id: String(rowNumber),
    title: `Row ${rowNumber}`,
    subtitle: label ? `${label}\n${message}` : message,
  };
}

function describeInvitee({ rowNumber, name, email, role, team, office }: Schemas['RosterInvitee']) {
  const details = [ROLE_LABELS[role], team, office].filter(Boolean).join(' · ');
  return {
    id: String(rowNumber),
    title: name || email,
    subtitle: name ? `${email}\n${details}` : details,
  };
}

/** The rows that need a correction come first. */
export function listRosterRows(report: RosterReport): RosterRow[] {
  return [
    ...report.invalidRows.map((remark): RosterRow => ({
      ...describeRemark(remark),
      section: 'Need fixing',
      icon: 'alert-triangle',
      tone: 'warning',
    })),
    ...report.skippedRows.map((remark): RosterRow => ({
      ...describeRemark(remark),
      section: 'Skipped',
      icon: 'skip-forward',
      tone: 'neutral',
    })),
    ...report.invitees.map((invitee): RosterRow => ({
      ...describeInvitee(invitee),
      section: 'Ready to invite',
      icon: 'check',
      tone: 'success',
    })),
  ];
}
