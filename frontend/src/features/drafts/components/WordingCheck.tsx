import { Column } from '@/components/Column';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { useWordingCheck } from '../queries';
import { WordingFlags } from './WordingFlags';

function WordingCheckResult({ text }: { text: string }) {
  const checkedText = useDebouncedValue(text);
  const { data, isError, isPlaceholderData, refetch } = useWordingCheck(checkedText);

  if (isError) {
    return (
      <Notice
        tone="warning"
        message="The wording couldn’t be checked."
        action={{ label: 'Retry', onPress: () => void refetch() }}
      />
    );
  }
  if (data?.flags.length) {
    return <WordingFlags flags={data.flags} titlePrefix="Reconsider" />;
  }
  if (!data || isPlaceholderData || checkedText !== text) {
    return (
      <Text variant="bodySmall" tone="muted">
        Checking…
      </Text>
    );
  }
  return (
    <Notice message="No common Fair Housing risks found. The check can’t catch everything, so review the copy yourself." />
  );
}

export function WordingCheck({ text }: { text: string }) {
  return (
    <Column gap="sm">
      <SectionHeader title="Wording check" />
      <WordingCheckResult text={text} />
    </Column>
  );
}
