import { useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Markdown } from '@/components/Markdown';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';

import type { Article } from '../queries';
import { ArticleHeading } from './ArticleHeading';

type ConflictNoticeProps = {
  latestArticle: Article;
  onKeepOwn: () => void;
  onUseLatest: () => void;
};

export function ConflictNotice({ latestArticle, onKeepOwn, onUseLatest }: ConflictNoticeProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function saveOwnVersion() {
    setIsSheetOpen(false);
    onKeepOwn();
  }

  return (
    <>
      <Notice
        tone="warning"
        title="Edited by someone else"
        message="Your text is still here."
        action={{ label: 'Review', onPress: () => setIsSheetOpen(true) }}
      />
      <Sheet
        title="Their version"
        subtitle="If you save yours, theirs stays in Revisions."
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        isTall
      >
        <Button
          label="Save mine over it"
          variant="tonal"
          requiresConnection
          onPress={saveOwnVersion}
        />
        <Button label="Discard mine and edit theirs" variant="destructive" onPress={onUseLatest} />
        <Card>
          <ArticleHeading {...latestArticle} caption={`Revision ${latestArticle.revision}`} />
          <Markdown text={latestArticle.body} />
        </Card>
      </Sheet>
    </>
  );
}
