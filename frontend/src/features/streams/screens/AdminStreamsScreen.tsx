import { router } from 'expo-router';
import { useState } from 'react';

import { DebouncedSearchField } from '@/components/DebouncedSearchField';
import type { EmptyStateProps } from '@/components/EmptyState';
import { ListItem } from '@/components/ListItem';
import { ListScreen } from '@/components/ListScreen';
import { SegmentedControl } from '@/components/SegmentedControl';

import { StreamStatusBadge } from '../components/StreamStatusBadge';
import { StreamThumbnail } from '../components/StreamThumbnail';
import { formatStreamDate } from '../labels';
import { useStreams } from '../queries';

const SECTION_OPTIONS = [
  { value: 'unpublished', label: 'Schedule' },
  { value: 'archive', label: 'Archive' },
] as const;

type Section = (typeof SECTION_OPTIONS)[number]['value'];

const EMPTY_STATES: Record<Section, EmptyStateProps> = {
  unpublished: {
    icon: 'radio',
    title: 'Nothing scheduled',
    message: 'Tap + to schedule a stream or to add a meeting that you recorded.',
  },
  archive: {
    icon: 'video',
    title: 'No recordings found',
    message: 'A stream appears here once you publish its recording.',
  },
};

export function AdminStreamsScreen() {
  const [section, setSection] = useState<Section>('unpublished');
  const [searchText, setSearchText] = useState('');
  const isArchive = section === 'archive';
  const streams = useStreams(section, isArchive ? searchText : '');

  return (
    <ListScreen
      title="Streams"
      subtitle="Schedule, go live and publish"
      toolbar={
        <>
          <SegmentedControl
            accessibilityLabel="Section"
            options={SECTION_OPTIONS}
            value={section}
            onChange={setSection}
          />
          {isArchive && (
            <DebouncedSearchField placeholder="Search recordings" onSearch={setSearchText} />
          )}
        </>
      }
      floatingAction={{
        accessibilityLabel: 'New stream',
        onPress: () => router.push('/admin/streams/new'),
      }}
      list={streams}
      isGrouped
      renderItem={(stream) => (
        <ListItem
          title={stream.title}
          subtitle={formatStreamDate(stream)}
          leading={isArchive && <StreamThumbnail stream={stream} />}
          trailing={!isArchive && <StreamStatusBadge status={stream.status} />}
          onPress={() => router.push(`/admin/streams/${stream.id}`)}
        />
      )}
      empty={EMPTY_STATES[section]}
    />
  );
}
