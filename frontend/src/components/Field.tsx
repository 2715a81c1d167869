import type { PropsWithChildren } from 'react';

import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

export type FieldProps = { label: string; hint?: string; error?: string };

/** The label above a control, and its error or hint and counter below it. */
export function Field({
  label,
  hint,
  error,
  counter,
  children,
}: PropsWithChildren<FieldProps & { counter?: string }>) {
  const message = error ?? hint;
  return (
    <Column gap="sm">
      <Text variant="caption" weight="medium" tone="neutral">
        {label}
      </Text>
      {children}
      {message || counter ? (
        <Row gap="md" align="flex-start">
          <Text
            variant="caption"
            tone={error ? 'error' : 'muted'}
            role={error ? 'alert' : undefined}
            aria-live="polite"
            flex
          >
            {message}
          </Text>
          {counter ? (
            <Text variant="caption" tone="muted" isTabular>
              {counter}
            </Text>
          ) : null}
        </Row>
      ) : null}
    </Column>
  );
}
