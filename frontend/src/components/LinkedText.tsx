import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { splitLinks } from '@/lib/links';

import { openExternalUrl } from './externalLinks';
import { Text } from './Text';

type LinkedTextProps = Omit<ComponentProps<typeof Text>, 'children'> & { text: string };

/** Plain text whose web links can be tapped. */
export function LinkedText({ text, ...textProps }: LinkedTextProps) {
  return (
    <Text {...textProps}>
      {splitLinks(text).map(({ text: segmentText, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            variant={textProps.variant}
            tone="primary"
            style={styles.link}
            onPress={() => openExternalUrl(url)}
          >
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
