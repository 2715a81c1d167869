import { useState } from 'react';

import { SegmentedControl } from '@/components/SegmentedControl';

import { LicenseRoster } from '../components/LicenseRoster';
import { MustReadList } from '../components/MustReadList';

const SECTIONS = [
  { value: 'licenses', label: 'Licenses' },
  { value: 'mustReads', label: 'Must-reads' },
] as const;

export function ComplianceScreen() {
  const [section, setSection] = useState<(typeof SECTIONS)[number]['value']>('licenses');
  const toolbar = (
    <SegmentedControl
      accessibilityLabel="Section"
      options={SECTIONS}
      value={section}
      onChange={setSection}
    />
  );
  return section === 'licenses' ? (
    <LicenseRoster toolbar={toolbar} />
  ) : (
    <MustReadList toolbar={toolbar} />
  );
}
