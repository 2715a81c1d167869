import { Column, type ColumnProps } from './Column';

type RowProps = ColumnProps & { wrap?: boolean };

export function Row({ align = 'center', wrap, style, ...columnProps }: RowProps) {
  return (
    <Column
      {...columnProps}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
