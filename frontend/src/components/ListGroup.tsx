import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';

import { Card } from './Card';
import { Column } from './Column';
import { Divider } from './Divider';
import { SectionHeader } from './SectionHeader';

/** One card around a short, fixed set of rows. A long list uses ListScreen with `isGrouped`. */
export function ListGroup({ title, children }: PropsWithChildren<{ title?: string }>) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      {title ? <SectionHeader title={title} /> : null}
      <Card gap="none" isPadded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider isInset />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}
