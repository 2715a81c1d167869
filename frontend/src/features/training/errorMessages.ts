import type { MessagesByCode } from '@/api/errors';

export const TRAINING_ERROR_MESSAGES: MessagesByCode = {
  assignment_completed: 'This course was just completed, so its record can’t change.',
  course_not_published: 'Publish this course first.',
  module_changed: 'This quiz was just updated. Please start it again.',
  module_limit_reached: 'A course can have up to 50 modules.',
};
