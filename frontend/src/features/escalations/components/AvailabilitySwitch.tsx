import { useIsOffline } from '@/api/useIsOffline';
import { Switch } from '@/components/Switch';
import { showErrorToast } from '@/components/ToastHost';

import { useSetAvailability, type Assignee } from '../workflowQueries';

type AvailabilitySwitchProps = { assignee: Assignee; label: string; description: string };

export function AvailabilitySwitch({ assignee, ...textProps }: AvailabilitySwitchProps) {
  const setAvailability = useSetAvailability(assignee.id);
  const isOffline = useIsOffline();
  return (
    <Switch
      {...textProps}
      isInset
      value={setAvailability.isPending ? setAvailability.variables : assignee.isAvailable}
      disabled={isOffline || setAvailability.isPending}
      onChange={(isAvailable) =>
        setAvailability.mutate(isAvailable, { onError: (error) => showErrorToast(error) })
      }
    />
  );
}
