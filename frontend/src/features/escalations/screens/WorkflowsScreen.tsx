import { useState } from 'react';

import { SegmentedControl } from '@/components/SegmentedControl';

import { AvailabilityList } from '../components/AvailabilityList';
import { QuestionTrial } from '../components/QuestionTrial';
import { RouteList } from '../components/RouteList';

const SECTIONS = { routes: RouteList, trial: QuestionTrial, availability: AvailabilityList };

const SECTION_OPTIONS = [
  { value: 'routes', label: 'Routes' },
  { value: 'trial', label: 'Try a question' },
  { value: 'availability', label: 'Availability' },
] as const;

export function WorkflowsScreen() {
  const [sectionName, setSectionName] = useState<keyof typeof SECTIONS>('routes');
  const Section = SECTIONS[sectionName];
  return (
    <Section
      title="AI workflows"
      subtitle="Who answers when the assistant can’t"
      toolbar={
        <SegmentedControl
          accessibilityLabel="Section"
          options={SECTION_OPTIONS}
          value={sectionName}
          onChange={setSectionName}
        />
      }
    />
  );
}
