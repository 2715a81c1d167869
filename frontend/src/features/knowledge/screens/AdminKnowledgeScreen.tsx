import { useState } from 'react';

import { SegmentedControl } from '@/components/SegmentedControl';

import { AdminArticleList } from '../components/AdminArticleList';
import { GlossaryList } from '../components/GlossaryList';
import { UnansweredList } from '../components/UnansweredList';

const SECTIONS = { articles: AdminArticleList, glossary: GlossaryList, unanswered: UnansweredList };

const SECTION_OPTIONS = [
  { value: 'articles', label: 'Articles' },
  { value: 'glossary', label: 'Glossary' },
  { value: 'unanswered', label: 'Unanswered' },
] as const;

export function AdminKnowledgeScreen() {
  const [sectionName, setSectionName] = useState<keyof typeof SECTIONS>('articles');
  const Section = SECTIONS[sectionName];
  return (
    <Section
      title="Knowledge"
      subtitle="What the assistant answers from"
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
