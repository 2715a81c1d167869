import { useController, useWatch } from 'react-hook-form';

import { Column } from '@/components/Column';
import { ErrorState } from '@/components/ErrorState';
import { Field } from '@/components/Field';
import { FormChipsField } from '@/components/FormChipsField';
import { FormDateTimeField } from '@/components/FormDateTimeField';
import { FormNumberField } from '@/components/FormNumberField';
import { FormSegmentedField } from '@/components/FormSegmentedField';
import { FormSwitch } from '@/components/FormSwitch';
import { FormTextField } from '@/components/FormTextField';
import { Row } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';

import { WEEKDAY_OPTIONS } from '../labels';
import { filterByFloor, getPlacement, type SpaceForm } from '../spaceForm';
import { PositionGrid } from './PositionGrid';

const KIND_OPTIONS = [
  { value: 'room', label: 'Room' },
  { value: 'resource', label: 'Resource' },
];

export function SpaceFields({ form, otherSpaces }: SpaceForm) {
  const { control } = form;
  return (
    <>
      <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
      <FormSegmentedField control={control} name="kind" label="Type" options={KIND_OPTIONS} />
      <Row gap="md" align="flex-start">
        <Column flex>
          <FormNumberField control={control} name="capacity" label="Capacity" />
        </Column>
        <Column flex>
          <FormTextField control={control} name="floor" label="Floor" />
        </Column>
      </Row>
      <PositionField form={form} otherSpaces={otherSpaces} />
      <FormSwitch
        control={control}
        name="isWide"
        label="Wide tile"
        description="Covers two cells."
      />
      <SectionHeader title="Opening hours" />
      <FormDateTimeField
        control={control}
        name="openFrom"
        label="Opens"
        mode="time"
        minuteInterval={30}
      />
      <FormDateTimeField
        control={control}
        name="openTo"
        label="Closes"
        hint="In the office’s local time. 12:00 AM keeps it open until midnight."
        mode="time"
        minuteInterval={30}
      />
      <FormChipsField
        control={control}
        name="openWeekdays"
        label="Open on"
        options={WEEKDAY_OPTIONS}
      />
    </>
  );
}

function PositionField({ form: { control }, otherSpaces }: SpaceForm) {
  const { field, fieldState } = useController({ control, name: 'cell' });
  const [floor, isWide] = useWatch({ control, name: ['floor', 'isWide'] });

  if (otherSpaces.isPending) {
    return <Skeleton height={200} radius="md" />;
  }
  if (otherSpaces.error && otherSpaces.dataUpdatedAt === 0) {
    return <ErrorState error={otherSpaces.error} onRetry={otherSpaces.refetch} />;
  }
  const floorSpaces = filterByFloor(otherSpaces.items, floor);
  return (
    <Field
      label="Position on the floor"
      hint="Tap a cell to move it. The first two columns fit on a phone."
      error={fieldState.error?.message}
    >
      <PositionGrid
        spaces={floorSpaces}
        value={getPlacement({ cell: field.value, isWide }, floorSpaces)}
        onChange={field.onChange}
      />
    </Field>
  );
}
