import { useIsOffline } from '@/api/useIsOffline';

import type { IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListItem } from './ListItem';
import { OfflineHint } from './OfflineHint';
import { Sheet, type SheetProps } from './Sheet';

export type SheetAction = {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
  requiresConnection?: boolean;
};

type ActionSheetProps = Omit<SheetProps, 'children' | 'isTall'> & {
  /** `false` entries are skipped, so an action can be written as `canEdit && { … }`. */
  actions: readonly (SheetAction | false)[];
};

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const isOffline = useIsOffline();
  const availableActions = actions.filter((action) => action !== false);

  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {availableActions.map((action) => (
          <ListItem
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.isDestructive ? 'error' : 'primary'}
            hasChevron={false}
            disabled={isOffline && action.requiresConnection}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </ListGroup>
      {availableActions.some((action) => action.requiresConnection) && (
        <OfflineHint message="Some actions need a connection." />
      )}
    </Sheet>
  );
}
