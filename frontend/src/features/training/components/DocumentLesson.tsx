import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { PdfViewer } from '@/features/documents/components/PdfViewer';

import { getLessonHeader, type LessonProps } from '../lesson';
import { useModuleProgress } from '../progressOutbox';
import { NextModuleButton } from './NextModuleButton';

export function DocumentLesson(lesson: LessonProps) {
  const { assignment, module } = lesson;
  const { saveProgress, resumePosition } = useModuleProgress(assignment, module);
  const hint = (
    <Text variant="caption" tone="muted" align="center">
      Read to the last page to finish this module.
    </Text>
  );

  return (
    <Screen
      {...getLessonHeader(lesson)}
      footer={module.done ? <NextModuleButton {...lesson} /> : hint}
    >
      {module.mediaUrl ? (
        <PdfViewer
          url={module.mediaUrl}
          title={module.title}
          initialPage={module.done ? 1 : resumePosition}
          onPageChange={({ page, pageCount }) =>
            saveProgress({ resumePosition: page, done: page === pageCount })
          }
        />
      ) : null}
    </Screen>
  );
}
