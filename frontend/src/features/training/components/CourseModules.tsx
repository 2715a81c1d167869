import { router } from 'expo-router';
import { useState } from 'react';

import type { Schemas } from '@/api/types';
import { ActionSheet } from '@/components/ActionSheet';
import { Column } from '@/components/Column';
import { useConfirm } from '@/components/DialogProvider';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Row } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';

import { describeModule, MODULE_KINDS } from '../labels';
import { MoveButtons } from './MoveButtons';
import { useMoveModule, useRemoveModule, type Course } from '../adminQueries';

export function CourseModules({ course: { id, modules } }: { course: Course }) {
  const moveModule = useMoveModule(id);
  const removeModule = useRemoveModule(id);
  const confirm = useConfirm();
  const [isArranging, setIsArranging] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const isBusy = moveModule.isPending || removeModule.isPending;

  async function confirmRemoval(module: Schemas['ModuleSummary']) {
    const isConfirmed = await confirm({
      title: `Remove “${module.title}”?`,
      message: 'People still taking the course won’t need it. Completed records don’t change.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      removeModule.mutate(module.id);
    }
  }

  function getRowProps(module: Schemas['ModuleSummary'], index: number) {
    if (!isArranging) {
      return {
        icon: MODULE_KINDS[module.kind].icon,
        onPress: () => router.push(`/admin/courses/${id}/modules/${module.id}`),
      };
    }
    const trailing = (
      <Row>
        <MoveButtons
          name={module.title}
          index={index}
          count={modules.length}
          disabled={isBusy}
          onMove={(newIndex) => moveModule.mutate({ moduleId: module.id, index: newIndex })}
        />
        <IconButton
          icon="trash-2"
          variant="plain"
          tone="error"
          accessibilityLabel={`Remove ${module.title}`}
          disabled={isBusy}
          onPress={() => void confirmRemoval(module)}
        />
      </Row>
    );
    return { trailing };
  }

  const arrangeAction = {
    label: isArranging ? 'Done' : 'Reorder or remove',
    onPress: () => setIsArranging(!isArranging),
  };
  return (
    <Column gap="sm">
      <SectionHeader title="Modules" action={modules.length > 0 ? arrangeAction : undefined} />
      <ListGroup>
        {modules.map((module, index) => (
          <ListItem
            key={module.id}
            title={module.title}
            subtitle={describeModule(module)}
            {...getRowProps(module, index)}
          />
        ))}
        <ListItem
          title="Add module"
          icon="plus"
          tone="neutral"
          hasChevron={false}
          onPress={() => setIsAdding(true)}
        />
      </ListGroup>
      <ActionSheet
        title="Add module"
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        actions={Object.entries(MODULE_KINDS).map(([kind, appearance]) => ({
          ...appearance,
          onPress: () => router.push(`/admin/courses/${id}/modules/new?kind=${kind}`),
        }))}
      />
    </Column>
  );
}
