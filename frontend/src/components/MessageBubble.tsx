import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { accents, colors, radii, sizes, spacing } from '@/theme/tokens';

import { LinkedText } from './LinkedText';
import { Touchable } from './Touchable';

type MessageBubbleProps = {
  isOwn: boolean;
  text?: string;
  /** Sits below `text` inside the bubble: an image, Markdown, citations, actions. */
  children?: ReactNode;
  /** Sits below the bubble: the time, a read receipt, a Retry link. */
  footer?: ReactNode;
  status?: 'sent' | 'sending' | 'failed';
  /** Takes the maximum width regardless of the content, for a bubble that holds rows. */
  isWide?: boolean;
  onLongPress?: () => void;
};

export function MessageBubble({
  isOwn,
  text,
  children,
  footer,
  status = 'sent',
  isWide = false,
  onLongPress,
}: MessageBubbleProps) {
  const bubbleStyle = [
    styles.bubble,
    isOwn ? styles.own : styles.received,
    isWide && styles.wide,
    status === 'sending' && styles.sending,
    status === 'failed' && styles.failed,
  ];
  const content = (
    <>
      {text ? <LinkedText text={text} /> : null}
      {children}
    </>
  );

  return (
    <View style={[styles.message, { alignItems: isOwn ? 'flex-end' : 'flex-start' }]}>
      {onLongPress ? (
        <Touchable
          role="group"
          accessibilityLabel={text || 'Message'}
          accessibilityActions={[{ name: 'longpress', label: 'Message actions' }]}
          onAccessibilityAction={onLongPress}
          onLongPress={onLongPress}
          style={bubbleStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={bubbleStyle}>{content}</View>
      )}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.xs },
  bubble: {
    gap: spacing.md,
    maxWidth: '88%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    borderWidth: sizes.border,
  },
  own: {
    backgroundColor: accents.primary.container,
    borderColor: accents.primary.outline,
    borderBottomRightRadius: radii.tail,
  },
  received: {
    backgroundColor: colors.surfaceGrouped,
    borderColor: colors.outline,
    borderBottomLeftRadius: radii.tail,
  },
  wide: { width: '88%' },
  sending: { borderStyle: 'dashed' },
  failed: { borderColor: colors.error },
});
