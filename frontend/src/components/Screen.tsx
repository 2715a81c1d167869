import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/theme/tokens';

import { BackgroundGlow } from './BackgroundGlow';
import { useBottomInset } from './bottomInset';
import {
  FLOATING_ACTION_SIZE,
  FloatingActionButton,
  type FloatingAction,
} from './FloatingActionButton';
import { InputDock } from './InputDock';
import { OfflineBanner } from './OfflineBanner';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { ScreenFooter } from './ScreenFooter';

/** The props that every kind of screen accepts. Without a `title` there is no header. */
export type ScreenFrameProps = Partial<PageHeaderProps> & {
  /** Stays below the header while the content scrolls: a search field, filters, segments. */
  toolbar?: ReactNode;
  /** A panel that stays above the home bar and the keyboard. */
  footer?: ReactNode;
  /** A ChatInput, with any suggestion chips, that stays below the content and above the keyboard. */
  input?: ReactNode;
  floatingAction?: FloatingAction;
  /** The `dataUpdatedAt` of the query on display, which the offline banner shows. */
  savedAt?: number;
};

/** Returns the padding that keeps scrolling content clear of everything that floats over it. */
export function useContentPadding({ footer, input, floatingAction }: ScreenFrameProps) {
  const bottomInset = useBottomInset();
  const floatingActionInset = floatingAction ? FLOATING_ACTION_SIZE + spacing.lg : 0;
  return {
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: (footer || input ? 0 : bottomInset) + floatingActionInset + spacing.lg,
  };
}

/** The frame without scrolling or margins, for content such as a player or a document viewer. */
export function Screen({
  title,
  toolbar,
  footer,
  input,
  floatingAction,
  savedAt,
  children,
  ...headerProps
}: ScreenFrameProps & { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <BackgroundGlow />
      <View style={[styles.header, { paddingTop: Math.max(insets.top, spacing.md) + spacing.sm }]}>
        {title !== undefined && <PageHeader title={title} {...headerProps} />}
        <OfflineBanner savedAt={savedAt} />
        {toolbar}
      </View>
      <View style={styles.content}>{children}</View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      {input ? <InputDock>{input}</InputDock> : null}
      {floatingAction && <FloatingActionButton {...floatingAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.lg },
  content: { flex: 1 },
});
