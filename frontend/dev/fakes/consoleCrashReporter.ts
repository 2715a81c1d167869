import type { CrashReporter } from '@/services/types';

export const consoleCrashReporter: CrashReporter = {
  recordError: (error) => console.error('Crash report:', error),
};
