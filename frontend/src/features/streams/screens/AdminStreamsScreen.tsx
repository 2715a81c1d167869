import { router } from 'expo-router';
import { useState } from 'react';

import { DebouncedSearchField } from '@/components/DebouncedSearchField';
import type { EmptyStateProps } from '@/components/EmptyState';
import { ListItem } from '@/components/ListItem';
import { ListScreen } from '@/components/ListScreen';
import { SegmentedControl } from '@/components/SegmentedControl';

import { StreamStatusBadge } from '../components/StreamStatusBadge';
import { StreamThumbnail } from '../components/StreamThumbnail';
import { formatStreamDate, NO_MATCHING_RECORDINGS } from '../labels';
import { useStreams } from '../queries';

const SECTION_OPTIONS = [
  { value: 'unpublished', label: 'Schedule' },
  { value: 'archive', label: 'Archive' },
] as const;

type Section = (typeof SECTION_OPTIONS)[number]['value'];

function openNewStream() {
  router.push('/admin/streams/new');
}

const EMPTY_STATES: Record<Section, EmptyStateProps> = {
  unpublished: {
    icon: 'radio',
    title: 'Nothing scheduled',
    message: 'Plan a live stream, or add a meeting that you recorded.',
    action: { label: 'Schedule a stream', onPress: openNewStream },
  },
  archive: {
    icon: 'video',
    title: 'No recordings yet',
    message: 'A stream appears here once you publish its recording.',
  },
};

export function AdminStreamsScreen() {
  const [section, setSection] = useState<Section>('unpublished');
  const [searchText, setSearchText] = useState('');
  const isArchive = section === 'archive';
  const query = isArchive ? searchText : '';
  const streams = useStreams(section, query);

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
      floatingAction={{ accessibilityLabel: 'New stream', onPress: openNewStream }}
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
      empty={query ? NO_MATCHING_RECORDINGS : EMPTY_STATES[section]}
    />
  );
}
