import type { Assignment, LearnerModule } from '../queries';

export function createModule(overrides: Partial<LearnerModule> = {}): LearnerModule {
  return {
    id: 'video',
    position: 0,
    kind: 'video',
    title: 'Advertising rules',
    mediaUrl: 'https://videos.example/lesson.mp4',
    durationSec: 100,
    pageCount: null,
    questionCount: 0,
    revision: 1,
    watchedSec: 0,
    resumePosition: 0,
    done: false,
    doneAt: null,
    score: null,
    attempts: 0,
    ...overrides,
  };
}

export function createAssignment(overrides: Partial<Assignment> = {}): Assignment {
  return {
    id: 'a1',
    courseId: 'c1',
    userId: 'learner',
    user: { id: 'learner', name: 'Jordan Ellis', title: '', photoUrl: null, active: true },
    courseTitle: 'Fair housing',
    course: { category: 'compliance', description: '', repeatsYearly: false },
    status: 'in_progress',
    assignedAt: '2027-01-04T15:00:00Z',
    dueAt: '2099-01-16T05:59:59Z',
    dueDate: '2099-01-15',
    completedAt: null,
    isLate: false,
    score: null,
    passMark: 80,
    moduleCount: 2,
    doneModuleCount: 1,
    modules: [createModule()],
    ...overrides,
  };
}
