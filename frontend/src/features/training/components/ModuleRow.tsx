import { ListItem } from '@/components/ListItem';

import { describeModule, getWatchedPercent, MODULE_KINDS } from '../labels';
import type { LearnerModule } from '../queries';

function describeModuleProgress(module: LearnerModule): string | undefined {
  if (module.score !== null) {
    return module.done ? `Passed, ${module.score}%` : `Best score ${module.score}%`;
  }
  if (module.done) {
    return 'Done';
  }
  if (module.watchedSec > 0) {
    return `${getWatchedPercent(module)}% watched`;
  }
  return module.pageCount && module.resumePosition ? `On page ${module.resumePosition}` : undefined;
}

export function ModuleRow({ module, onPress }: { module: LearnerModule; onPress?: () => void }) {
  return (
    <ListItem
      title={module.title}
      subtitle={[describeModule(module), describeModuleProgress(module)]
        .filter(Boolean)
        .join(' · ')}
      icon={module.done ? 'check' : MODULE_KINDS[module.kind].icon}
      tone={module.done ? 'success' : 'primary'}
      onPress={onPress}
    />
  );
}
