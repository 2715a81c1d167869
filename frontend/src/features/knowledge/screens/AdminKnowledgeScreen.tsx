import { SegmentedControl } from '@/components/SegmentedControl';
import { useRouteChoice } from '@/lib/useRouteChoice';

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
  const [sectionName, setSectionName] = useRouteChoice('section', [
    'articles',
    'glossary',
    'unanswered',
  ]);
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
