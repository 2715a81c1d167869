import { router } from 'expo-router';
import { memo } from 'react';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Column } from '@/components/Column';
import { Markdown } from '@/components/Markdown';
import { MessageBubble } from '@/components/MessageBubble';

import type { Turn } from '../queries';
import { AnswerActions } from './AnswerActions';
import { AnswerSources } from './AnswerSources';
import { BookingCard } from './BookingCard';
import { CopyCard } from './CopyCard';
import { GuideCard } from './GuideCard';

type AnswerProps = {
  turn: Turn;
  isLatest: boolean;
  canSend: boolean;
  onSendText: (text: string) => void;
};

function AnswerContent(props: AnswerProps) {
  const { turn } = props;
  if (turn.bookingProposal) {
    return <BookingCard {...props} proposal={turn.bookingProposal} />;
  }
  if (turn.marketingCopy) {
    return <CopyCard turnId={turn.id} copy={turn.marketingCopy} />;
  }
  if (turn.guide) {
    return <GuideCard guide={turn.guide} isCited={turn.citations.length > 0} />;
  }
  return <Markdown text={turn.text} />;
}

export const Answer = memo(function Answer(props: AnswerProps) {
  const { turn, isLatest, canSend, onSendText } = props;
  const { link } = turn;
  return (
    <Column gap="xs">
      <MessageBubble isOwn={false} isWide>
        <AnswerContent {...props} />
        <AnswerSources turn={turn} />
        {link && (
          <Button
            label={link.label}
            icon="arrow-right"
            variant="secondary"
            size="compact"
            onPress={() => router.navigate(link.path)}
          />
        )}
        <AnswerActions turn={turn} />
      </MessageBubble>
      {isLatest && turn.suggestedReplies.length > 0 && (
        <ChipRow wrap={turn.intent === 'booking'}>
          {turn.suggestedReplies.map(({ label, text }) => (
            <Chip key={label} label={label} disabled={!canSend} onPress={() => onSendText(text)} />
          ))}
        </ChipRow>
      )}
    </Column>
  );
});
