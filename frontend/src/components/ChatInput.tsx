import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useIsOffline } from '@/api/useIsOffline';
import { colors, radii, spacing } from '@/theme/tokens';

import { Column } from './Column';
import { IconButton } from './IconButton';
import { INPUT_COLOR_PROPS, inputStyles } from './inputStyles';
import { OfflineHint } from './OfflineHint';
import { Text } from './Text';

type ChatInputProps = {
  /** Also the accessibility label. */
  placeholder: string;
  /** Receives the trimmed text. If it returns a promise that resolves to false, the text returns. */
  onSend: (text: string) => void | Promise<boolean>;
  initialText?: string;
  onChangeText?: (text: string) => void;
  characterLimit?: number;
  /** Adds the attach button. */
  onAttach?: () => void;
  /** The preview above the input. While it is set, an empty text can be sent. */
  attachment?: ReactNode;
  /** Disables sending but not typing. */
  isSendDisabled?: boolean;
};

/** Holds the text in its own state, so that typing does not re-render the list above it. */
export function ChatInput({
  placeholder,
  onSend,
  initialText = '',
  onChangeText,
  characterLimit = Infinity,
  onAttach,
  attachment,
  isSendDisabled = false,
}: ChatInputProps) {
  const [text, setText] = useState(initialText);
  // What is typed while `onSend` runs, which the closure of `sendText` cannot see.
  const latestTextRef = useRef(initialText);
  const isOffline = useIsOffline();
  const trimmedText = text.trim();
  const isTooLong = trimmedText.length > characterLimit;
  const hasContent = trimmedText !== '' || Boolean(attachment);

  function changeText(nextText: string) {
    latestTextRef.current = nextText;
    setText(nextText);
    onChangeText?.(nextText);
  }

  async function sendText() {
    changeText('');
    if ((await onSend(trimmedText)) === false) {
      changeText([trimmedText, latestTextRef.current].filter(Boolean).join('\n'));
    }
  }

  return (
    <Column gap="sm">
      {attachment}
      <OfflineHint message="Reconnect to send. What you type stays here." />
      {isTooLong && (
        <Text variant="caption" tone="error" align="center" role="alert">
          Keep it to {characterLimit.toLocaleString()} characters or fewer.
        </Text>
      )}
      <View style={[inputStyles.box, styles.pill]}>
        {onAttach && (
          <IconButton
            icon="image"
            variant="plain"
            accessibilityLabel="Attach a photo"
            disabled={isOffline}
            onPress={onAttach}
          />
        )}
        <TextInput
          {...INPUT_COLOR_PROPS}
          accessibilityLabel={placeholder}
          placeholder={placeholder}
          value={text}
          onChangeText={changeText}
          multiline
          style={[inputStyles.input, styles.input, onAttach && styles.inputAfterButton]}
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          accessibilityLabel="Send"
          haptic="light"
          disabled={!hasContent || isTooLong || isOffline || isSendDisabled}
          onPress={() => void sendText()}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderRadius: radii.lg + 1,
    backgroundColor: colors.surface,
  },
  input: { alignSelf: 'center', maxHeight: 132, paddingTop: 10, paddingBottom: 10 },
  inputAfterButton: { paddingLeft: spacing.xs },
});
