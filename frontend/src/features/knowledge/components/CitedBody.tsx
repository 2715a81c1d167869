import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Markdown } from '@/components/Markdown';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { accents, radii, sizes, spacing } from '@/theme/tokens';

import { splitAtPassage } from '../passages';

type CitedBodyProps = {
  body: string;
  start: number;
  end: number;
  /** Receives the passage's distance from the top of this component's parent. */
  onPassageLayout: (y: number) => void;
};

export function CitedBody({ body, start, end, onPassageLayout }: CitedBodyProps) {
  const parts = useMemo(() => splitAtPassage(body, start, end), [body, start, end]);
  if (!parts) {
    return <Markdown text={body} />;
  }
  return (
    <>
      {parts.before ? <Markdown text={parts.before} /> : null}
      <View
        testID="cited-passage"
        style={styles.passage}
        onLayout={({ nativeEvent }) => onPassageLayout(nativeEvent.layout.y)}
      >
        <Row gap="xs">
          <Icon name="zap" size="xs" tone="success" />
          <Text variant="overline" tone="success">
            Cited passage
          </Text>
        </Row>
        <Markdown text={parts.passage} />
      </View>
      {parts.after ? <Markdown text={parts.after} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  passage: {
    gap: spacing.sm,
    marginHorizontal: -spacing.md,
    padding: spacing.md - sizes.border,
    borderRadius: radii.md,
    borderWidth: sizes.border,
    borderColor: accents.success.outline,
    backgroundColor: accents.success.container,
  },
});
