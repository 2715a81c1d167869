import type { Schemas } from '@/api/types';
import { Notice } from '@/components/Notice';

type WordingFlagsProps = {
  flags: Schemas['WordingFlag'][];
  /** Precedes each quoted phrase. */
  titlePrefix: string;
};

export function WordingFlags({ flags, titlePrefix }: WordingFlagsProps) {
  return flags.map(({ phrase, reason, alternative }) => (
    <Notice
      key={phrase}
      tone="warning"
      title={`${titlePrefix} “${phrase}”`}
      message={`${reason} ${alternative}`}
    />
  ));
}
