import type { IconName } from './Icon';

/** One choice of a segmented control, a chip group or a select. */
export type Option<Value> = { value: Value; label: string; description?: string; icon?: IconName };
