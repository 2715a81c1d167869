import type { Stream, TranscriptLine } from '../queries';

export function createStream(values: Partial<Stream> = {}): Stream {
  return {
    id: '3f2b8c1e-5a47-4d90-b6e3-7c1a9d0e2f48',
    title: 'Sales meeting',
    description: '',
    tags: [],
    scheduledAt: '2027-03-01T15:00:00Z',
    startedAt: '2027-03-01T15:00:00Z',
    status: 'live',
    liveUrl: 'https://live.example.com/index.m3u8',
    playbackUrl: 'https://viewer:secret@live.example.com/index.m3u8',
    recordingUrl: null,
    durationSec: null,
    transcriptLineCount: 0,
    ...values,
  };
}

/** One line for each of `texts`, ten seconds apart. */
export function createLines(texts: string[]): TranscriptLine[] {
  return texts.map((text, position) => ({
    position,
    startSec: position * 10,
    speaker: null,
    text,
  }));
}
