import { router, type Href } from 'expo-router';
import { useStore } from 'zustand';

import { createAccountStoreHook } from '@/api/accountStore';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { Column } from '@/components/Column';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { ProgressRing } from '@/components/ProgressRing';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';

type SetupStep = {
  step: Schemas['SetupStep'];
  title: string;
  subtitle: string;
  icon: IconName;
  href: Href;
};

const SETUP_STEPS: readonly SetupStep[] = [
  {
    step: 'office',
    title: 'Add your first office',
    subtitle: 'Its time zone sets hours and due dates',
    icon: 'map-pin',
    href: '/admin/offices/new',
  },
  {
    step: 'people',
    title: 'Invite your people',
    subtitle: 'One by one, or import a roster',
    icon: 'user-plus',
    href: '/admin/users',
  },
  {
    step: 'article',
    title: 'Publish a policy article',
    subtitle: 'The assistant answers from these',
    icon: 'book',
    href: '/admin/articles/new?publish=true',
  },
  {
    step: 'route',
    title: 'Route questions to staff',
    subtitle: 'Until then they come to admins',
    icon: 'git-branch',
    href: '/admin/routes/new',
  },
  {
    step: 'space',
    title: 'Add a room',
    subtitle: 'So that agents can book it',
    icon: 'layout',
    href: '/admin/spaces',
  },
  {
    step: 'course',
    title: 'Publish a course',
    subtitle: 'Videos, documents and quizzes',
    icon: 'book-open',
    href: '/admin/courses',
  },
];

const useChecklistStore = createAccountStoreHook('setup-checklist', { isHidden: false });

export function SetupChecklist({ completedSteps }: { completedSteps: Schemas['SetupStep'][] }) {
  const store = useChecklistStore();
  const isHidden = useStore(store, (state) => state.isHidden);
  const remainingSteps = SETUP_STEPS.filter(({ step }) => !completedSteps.includes(step));
  if (isHidden || remainingSteps.length === 0) {
    return null;
  }
  return (
    <>
      <Card variant="hero">
        <Row gap="md">
          <ProgressRing
            size="sm"
            percent={(100 * completedSteps.length) / SETUP_STEPS.length}
            accessibilityLabel="Setup progress"
          />
          <Column flex gap="xxs">
            <Text variant="label" role="heading">
              Set up your brokerage
            </Text>
            <Text variant="caption" tone="muted">
              {completedSteps.length} of {SETUP_STEPS.length} steps done
            </Text>
          </Column>
          <IconButton
            icon="x"
            variant="plain"
            tone="muted"
            accessibilityLabel="Hide setup steps"
            onPress={() => store.setState({ isHidden: true })}
          />
        </Row>
      </Card>
      <ListGroup>
        {remainingSteps.map(({ step, href, ...item }) => (
          <ListItem key={step} {...item} onPress={() => router.push(href)} />
        ))}
      </ListGroup>
    </>
  );
}
