import { ListItem, type ListItemProps } from '@/components/ListItem';
import { Text } from '@/components/Text';

import type { Resource } from '../queries';
import { describeSource, KIND_STYLES } from '../resources';

type ResourceRowProps = Pick<ListItemProps, 'onPress' | 'trailing'> & { resource: Resource };

export function ResourceRow({ resource, ...itemProps }: ResourceRowProps) {
  const { title, description, kind, file } = resource;
  const { label, icon, tone } = KIND_STYLES[kind];
  const source = describeSource(resource);
  return (
    <ListItem
      title={title}
      subtitle={description}
      icon={file?.kind === 'image' ? 'image' : icon}
      tone={tone}
      accessibilityLabel={[title, label, source, description].filter(Boolean).join(', ')}
      {...itemProps}
    >
      <Text variant="caption" tone="neutral" numberOfLines={1}>
        {kind === 'template' ? `${label} · ${source}` : source}
      </Text>
    </ListItem>
  );
}
