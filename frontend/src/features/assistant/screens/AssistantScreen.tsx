import type { FlashListRef } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useIsOffline } from '@/api/useIsOffline';
import { ChatInput } from '@/components/ChatInput';
import { ChatScreen } from '@/components/ChatScreen';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { IconButton } from '@/components/IconButton';
import { MessageBubble } from '@/components/MessageBubble';

import { startNewChat, useChatStore } from '../chatStore';
import { Answer } from '../components/Answer';
import { UnansweredBubble } from '../components/UnansweredBubble';
import { MAX_QUESTION_LENGTH } from '../queries';
import { useChat, type ChatItem } from '../useChat';

const QUICK_PROMPTS = ['Policy question', 'Write listing copy', 'Book a room'];
const INVITATION = 'Ask me anything about policy';

type QuestionInputProps = { isSendDisabled: boolean; onSend: (text: string) => void };

/** Starts with the route's `text`, which a search without results passes on. */
function QuestionInput({ isSendDisabled, onSend }: QuestionInputProps) {
  const { text: initialText } = useLocalSearchParams<{ text?: string }>();

  function sendText(text: string) {
    onSend(text);
    if (initialText) {
      router.setParams({ text: undefined });
    }
  }

  return (
    <ChatInput
      key={initialText}
      initialText={initialText}
      placeholder={INVITATION}
      characterLimit={MAX_QUESTION_LENGTH}
      isSendDisabled={isSendDisabled}
      onSend={sendText}
    />
  );
}

function AssistantChat() {
  const { list, isAnswering, sendQuestion, sendText } = useChat();
  const canSend = !useIsOffline() && !isAnswering;
  const hasTurns = useChatStore((chat) => chat.hasTurns);
  const listRef = useRef<FlashListRef<ChatItem>>(null);
  const latestItem = list.items.at(-1);

  // An answer that is taller than the screen is read from its first line.
  const showLatestItem = useEffectEvent(() => {
    void listRef.current?.scrollToIndex({ index: list.items.length - 1, animated: true });
  });
  useEffect(() => showLatestItem(), [latestItem?.id, latestItem?.role]);

  function renderItem(item: ChatItem) {
    switch (item.role) {
      case 'user':
        return <MessageBubble isOwn text={item.text} />;
      case 'unanswered':
        return (
          <UnansweredBubble question={item} canRetry={canSend} onRetry={() => sendQuestion(item)} />
        );
      case 'assistant':
        return (
          <Answer
            key={item.id}
            turn={item}
            isLatest={item === latestItem}
            canSend={canSend}
            onSendText={sendText}
          />
        );
    }
  }

  return (
    <ChatScreen
      overline="Always on"
      title="Assistant"
      actions={
        <>
          <IconButton
            icon="clock"
            accessibilityLabel="History"
            onPress={() => router.push('/assistant/history')}
          />
          <IconButton
            icon="edit"
            accessibilityLabel="New chat"
            disabled={!hasTurns && list.items.length === 0}
            onPress={startNewChat}
          />
        </>
      }
      list={list}
      listRef={listRef}
      followsNewestItem={false}
      renderItem={renderItem}
      getItemType={(item) => item.role}
      empty={{
        icon: 'zap',
        tone: 'success',
        title: INVITATION,
        message:
          'I answer from our published articles, write marketing copy and book rooms. If I’m not sure, I ask the right team.',
      }}
      input={
        <>
          <ChipRow>
            {QUICK_PROMPTS.map((prompt) => (
              <Chip
                key={prompt}
                label={prompt}
                variant="suggestion"
                disabled={!canSend}
                onPress={() => sendText(prompt)}
              />
            ))}
          </ChipRow>
          <QuestionInput isSendDisabled={isAnswering} onSend={sendText} />
        </>
      }
    />
  );
}

export function AssistantScreen() {
  return <AssistantChat key={useChatStore((chat) => chat.sessionId)} />;
}
