import { useState } from 'react';

import { DebouncedSearchField } from '@/components/DebouncedSearchField';
import type { EmptyStateProps } from '@/components/EmptyState';
import { ListScreen } from '@/components/ListScreen';
import { RefreshErrorNotice } from '@/components/RefreshErrorNotice';
import { SectionHeader } from '@/components/SectionHeader';

import { LiveSection } from '../components/LiveSection';
import { StreamRow } from '../components/StreamRow';
import { UpcomingStreams } from '../components/UpcomingStreams';
import { NO_MATCHING_RECORDINGS } from '../labels';
import { useCurrentStream, useStreams } from '../queries';

const NO_RECORDINGS: EmptyStateProps = {
  icon: 'video',
  title: 'No recordings yet',
  message: 'Past streams will appear here, and you can search what was said in them.',
};

export function StreamsScreen() {
  const [searchText, setSearchText] = useState('');
  const current = useCurrentStream();
  const upcoming = useStreams('upcoming');
  const archive = useStreams('archive', searchText);
  // The list shows its own failure, which needs no second notice.
  const hasHeaderError = Boolean(current.error ?? upcoming.error) && !archive.error;

  function refetchAll() {
    return Promise.all([current.refetch(), upcoming.refetch(), archive.refetch()]);
  }

  return (
    <ListScreen
      title="Live & archive"
      toolbar={
        <DebouncedSearchField placeholder="Search titles, transcripts" onSearch={setSearchText} />
      }
      header={
        searchText === '' && (
          <>
            {hasHeaderError && <RefreshErrorNotice onRetry={refetchAll} />}
            <LiveSection liveStream={current.data ?? null} onReload={current.refetch} />
            <UpcomingStreams list={upcoming} />
            {archive.items.length > 0 && <SectionHeader title="Archive" />}
          </>
        )
      }
      list={{ ...archive, refetch: refetchAll }}
      renderItem={(stream) => <StreamRow stream={stream} searchText={searchText} />}
      empty={searchText ? NO_MATCHING_RECORDINGS : NO_RECORDINGS}
    />
  );
}
