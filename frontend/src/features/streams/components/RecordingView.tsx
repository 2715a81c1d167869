import { useMemo, useRef, useState, type ReactNode } from 'react';

import { DebouncedSearchField } from '@/components/DebouncedSearchField';
import type { EmptyStateProps } from '@/components/EmptyState';
import { ListScreen } from '@/components/ListScreen';
import { SectionHeader } from '@/components/SectionHeader';

import { useTranscript, type Stream } from '../queries';
import { findLineAt, indexLines, searchLines } from '../transcript';
import { RecordingPlayer, type RecordingControls } from './RecordingPlayer';
import { StreamDetails } from './StreamDetails';
import { TranscriptRow } from './TranscriptRow';

const NO_TRANSCRIPT: EmptyStateProps = {
  icon: 'file-text',
  tone: 'neutral',
  title: 'No transcript',
  message: 'This recording can be found by its title and tags.',
};

const NO_MATCHES: EmptyStateProps = {
  icon: 'search',
  title: 'No lines match',
  message: 'Clear the search to see the whole transcript.',
};

type RecordingViewProps = {
  stream: Stream;
  startSecond: number;
  initialSearchText: string;
  actions: ReactNode;
};

/** The player stays in view while the transcript scrolls below it. */
export function RecordingView({
  stream,
  startSecond,
  initialSearchText,
  actions,
}: RecordingViewProps) {
  const transcript = useTranscript(stream.id);
  const controlsRef = useRef<RecordingControls>(null);
  const [currentSecond, setCurrentSecond] = useState(startSecond);
  const [searchText, setSearchText] = useState(initialSearchText);
  const indexedLines = useMemo(() => indexLines(transcript.data ?? []), [transcript.data]);
  const lines = useMemo(() => searchLines(indexedLines, searchText), [indexedLines, searchText]);
  const currentLine = findLineAt(transcript.data ?? [], currentSecond);
  const hasTranscript = indexedLines.length > 0;
  // The details give way, so that the matches show above the keyboard.
  const hasTypedSearch = searchText !== '' && searchText !== initialSearchText;

  function playFrom(second: number) {
    setCurrentSecond(second);
    controlsRef.current?.playFrom(second);
  }

  return (
    <ListScreen
      title="Recording"
      actions={actions}
      toolbar={
        <>
          <RecordingPlayer
            stream={stream}
            currentSecond={currentSecond}
            onSecondChange={setCurrentSecond}
            controlsRef={controlsRef}
          />
          {/* Below the details, the keyboard would cover it. */}
          {hasTranscript && (
            <DebouncedSearchField
              placeholder="Search this transcript"
              initialText={initialSearchText}
              onSearch={setSearchText}
            />
          )}
        </>
      }
      header={
        <>
          {!hasTypedSearch && <StreamDetails stream={stream} />}
          {hasTranscript && <SectionHeader title="Transcript" />}
        </>
      }
      list={{ ...transcript, items: lines }}
      keyExtractor={(line) => String(line.position)}
      isGrouped
      renderItem={(line) => (
        <TranscriptRow
          line={line}
          searchText={searchText}
          isCurrent={line === currentLine}
          onPlay={playFrom}
        />
      )}
      empty={hasTranscript ? NO_MATCHES : NO_TRANSCRIPT}
    />
  );
}
