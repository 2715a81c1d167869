import type { ComponentProps } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { splitMatches } from '@/lib/wordSearch';
import { accents } from '@/theme/tokens';
import { fontFamilies } from '@/theme/typography';

import { Text } from './Text';

type HighlightedTextProps = Omit<ComponentProps<typeof Text>, 'children'> & {
  text: string;
  query: string;
};

/** Marks the words of `text` that begin with a word of `query`. */
export function HighlightedText({ text, query, ...textProps }: HighlightedTextProps) {
  return (
    <Text {...textProps}>
      {splitMatches(text, query).map((segment, index) =>
        segment.isMatch ? (
          <NativeText key={index} style={styles.match}>
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  match: {
    color: accents.primary.color,
    backgroundColor: accents.primary.container,
    fontFamily: fontFamilies.semibold,
  },
});
