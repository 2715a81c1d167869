import { Children, memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, View, type TextStyle } from 'react-native';
import { Renderer, useMarkdown, type MarkedStyles } from 'react-native-marked';

import { accents, colors, radii, spacing } from '@/theme/tokens';
import { fontFamilies, typography } from '@/theme/typography';

import { isAllowedUrl, openExternalUrl } from './externalLinks';

const bodyText = { ...typography.body, color: colors.onSurface };
// The library sets fontWeight, which on Android replaces a single-weight family by the system font.
const headingText = {
  fontWeight: 'normal',
  color: colors.onSurface,
  marginVertical: 0,
  paddingTop: spacing.sm,
  paddingBottom: 0,
  borderBottomWidth: 0,
} as const;
const minorHeadingText = { ...headingText, ...typography.label };

const MARKDOWN_STYLES: MarkedStyles = {
  text: bodyText,
  li: { ...bodyText, paddingBottom: spacing.xxs },
  list: { marginLeft: -spacing.sm, marginRight: spacing.sm },
  em: bodyText,
  strikethrough: bodyText,
  strong: { ...bodyText, fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
  link: {
    ...bodyText,
    color: colors.primary,
    fontStyle: 'normal',
    textDecorationLine: 'underline',
  },
  paragraph: { paddingVertical: 0 },
  h1: { ...headingText, ...typography.headline },
  h2: { ...headingText, ...typography.heading },
  h3: minorHeadingText,
  h4: minorHeadingText,
  h5: minorHeadingText,
  h6: minorHeadingText,
  blockquote: { borderLeftColor: accents.primary.outline, borderLeftWidth: 3, opacity: 1 },
  codespan: { ...bodyText, fontStyle: 'normal', fontWeight: 'normal' },
  codeText: bodyText,
  code: { borderRadius: radii.sm },
  tableCell: { padding: spacing.sm },
};

const MARKDOWN_THEME = {
  colors: {
    text: colors.onSurface,
    link: colors.primary,
    code: colors.surfaceVariant,
    border: colors.outline,
  },
};

/** Links only to allowed schemes, and loads no image: its host would learn who reads the text. */
class RestrictedRenderer extends Renderer {
  override link(children: string | ReactNode[], href: string, style?: TextStyle): ReactNode {
    if (!isAllowedUrl(href)) {
      return this.text(children, bodyText);
    }
    return (
      <NativeText
        key={this.getKey()}
        role="link"
        style={style}
        onPress={() => openExternalUrl(href)}
      >
        {children}
      </NativeText>
    );
  }

  override image(uri: string, alt?: string): ReactNode {
    return this.link(alt || 'Image', uri, MARKDOWN_STYLES.link);
  }

  override linkImage(href: string, _imageUrl: string, alt?: string): ReactNode {
    return this.image(href, alt);
  }
}

export const Markdown = memo(function Markdown({ text }: { text: string }) {
  const renderer = useMemo(() => new RestrictedRenderer(), []);
  const blocks = useMarkdown(text, { renderer, styles: MARKDOWN_STYLES, theme: MARKDOWN_THEME });
  return <View style={styles.blocks}>{Children.toArray(blocks)}</View>;
});

const styles = StyleSheet.create({ blocks: { gap: spacing.md } });
