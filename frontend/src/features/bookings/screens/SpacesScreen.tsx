import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Column } from '@/components/Column';
import { ListItem } from '@/components/ListItem';
import { ListScreen } from '@/components/ListScreen';
import { Row } from '@/components/Row';
import { SegmentedControl } from '@/components/SegmentedControl';

import { OfficeScope, type Office } from '../components/OfficeScope';
import { compareFloors } from '../floorPlan';
import {
  formatCapacity,
  formatFloor,
  formatOpeningHours,
  joinDetails,
  SPACE_ICONS,
} from '../labels';
import { useSpaces } from '../spaceQueries';

const STATUS_OPTIONS = [
  { value: true, label: 'Active' },
  { value: false, label: 'Archived' },
];

export function SpacesScreen() {
  return (
    <OfficeScope title="Spaces">
      {(office, officePicker) => <OfficeSpaces office={office} officePicker={officePicker} />}
    </OfficeScope>
  );
}

function OfficeSpaces({ office, officePicker }: { office: Office; officePicker: ReactNode }) {
  const [isActive, setIsActive] = useState(true);
  const list = useSpaces(office.id, { isActive });
  const items = [...list.items].sort((first, second) => compareFloors(first.floor, second.floor));

  return (
    <ListScreen
      title="Spaces"
      subtitle="Rooms and resources"
      toolbar={
        <Row gap="sm">
          {officePicker}
          <Column flex>
            <SegmentedControl
              accessibilityLabel="Status"
              options={STATUS_OPTIONS}
              value={isActive}
              onChange={setIsActive}
            />
          </Column>
        </Row>
      }
      floatingAction={{
        accessibilityLabel: 'New space',
        onPress: () => router.push(`/admin/spaces/new?officeId=${office.id}`),
      }}
      list={{ ...list, items }}
      isGrouped
      getSectionTitle={(space) => formatFloor(space.floor)}
      renderItem={(space) => (
        <ListItem
          icon={SPACE_ICONS[space.kind]}
          tone={space.active ? 'primary' : 'neutral'}
          title={space.name}
          subtitle={joinDetails(formatCapacity(space), formatOpeningHours(space))}
          onPress={() => router.push(`/admin/spaces/${space.id}`)}
        />
      )}
      empty={
        isActive
          ? {
              icon: 'grid',
              title: 'No spaces yet',
              message: `Tap + to add the rooms and resources of ${office.name}.`,
            }
          : { icon: 'archive', title: 'No archived spaces' }
      }
    />
  );
}
