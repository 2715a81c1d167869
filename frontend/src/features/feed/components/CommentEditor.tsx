import { useState } from 'react';

import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { useSheetDiscardGuard } from '@/components/useSheetDiscardGuard';

import { MAX_COMMENT_LENGTH, useUpdateComment, type Comment } from '../comments';

export function CommentEditor({ comment, onSaved }: { comment: Comment; onSaved: () => void }) {
  const [text, setText] = useState(comment.body);
  const updateComment = useUpdateComment(comment);
  const body = text.trim();
  useSheetDiscardGuard(body !== comment.body);

  return (
    <>
      <TextField
        label="Comment"
        value={text}
        onChangeText={setText}
        multiline
        characterLimit={MAX_COMMENT_LENGTH}
      />
      <Button
        label="Save"
        disabled={body === '' || body.length > MAX_COMMENT_LENGTH}
        isLoading={updateComment.isPending}
        requiresConnection
        onPress={() => updateComment.mutate(body, { onSuccess: onSaved })}
      />
    </>
  );
}
