import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { createTextSchema } from '@/lib/textSchema';

import { findFreePlacement, placementsOverlap, type GridPlacement } from './floorPlan';
import { WEEKDAY_OPTIONS } from './labels';
import { useSpaces, type Space } from './spaceQueries';

// The time picker has no 24:00; the API reads 00:00 as the midnight that ends the day.
const MIDNIGHT = '00:00';
const CAPACITY_MESSAGE = 'Enter a number from 1 to 1,000.';

const timeOfDaySchema = z.string().regex(/:[03]0$/, 'Choose the hour or half hour.');

const fieldsSchema = z.object({
  name: createTextSchema('Enter a name.', 100),
  kind: z.enum(['room', 'resource']),
  capacity: z
    .number()
    .nullable()
    .pipe(z.number(CAPACITY_MESSAGE).min(1, CAPACITY_MESSAGE).max(1000, CAPACITY_MESSAGE)),
  floor: createTextSchema('Enter a floor.', 40),
  isWide: z.boolean(),
  // Null until the admin taps a cell.
  cell: z.object({ gridX: z.number(), gridY: z.number() }).nullable(),
  openFrom: timeOfDaySchema,
  openTo: timeOfDaySchema,
  openWeekdays: z.array(z.number()).min(1, 'Choose at least one day.'),
});

type SpaceFormValues = z.input<typeof fieldsSchema>;

export function filterByFloor(spaces: Space[], floor: string): Space[] {
  return spaces.filter((space) => space.floor === floor.trim());
}

/** The tapped cell, or else the first free one among `floorSpaces`. */
export function getPlacement(
  { cell, isWide }: Pick<SpaceFormValues, 'cell' | 'isWide'>,
  floorSpaces: Space[],
): GridPlacement {
  const gridWidth = isWide ? 2 : 1;
  return cell ? { ...cell, gridWidth } : findFreePlacement(floorSpaces, gridWidth);
}

function createSpaceSchema(otherSpaces: Space[]) {
  return fieldsSchema
    .refine(({ openFrom, openTo }) => openTo === MIDNIGHT || openFrom < openTo, {
      path: ['openTo'],
      message: 'Choose a closing time after the opening time.',
    })
    .transform(({ cell, isWide, ...values }) => ({
      ...values,
      ...getPlacement({ cell, isWide }, filterByFloor(otherSpaces, values.floor)),
    }))
    .refine(
      (space) =>
        !filterByFloor(otherSpaces, space.floor).some((other) => placementsOverlap(other, space)),
      { path: ['cell'], message: 'Another space is there. Tap a free cell.' },
    );
}

const NEW_SPACE_VALUES: SpaceFormValues = {
  name: '',
  kind: 'room',
  capacity: 4,
  floor: '1',
  isWide: false,
  cell: null,
  openFrom: '08:00',
  openTo: '18:00',
  openWeekdays: WEEKDAY_OPTIONS.map(({ value }) => value),
};

function getFormValues(space: Space): SpaceFormValues {
  const { name, kind, capacity, floor, gridX, gridY, openFrom, openTo, openWeekdays } = space;
  return {
    name,
    kind,
    capacity,
    floor,
    isWide: space.gridWidth > 1,
    cell: { gridX, gridY },
    openFrom,
    openTo: openTo === '24:00' ? MIDNIGHT : openTo,
    openWeekdays,
  };
}

/** The form of `space`, or of a new space, and the office's other spaces that it must not cover. */
export function useSpaceForm(officeId: string, space?: Space) {
  const officeSpaces = useSpaces(officeId, { isActive: true });
  const otherSpaces = officeSpaces.items.filter(({ id }) => id !== space?.id);
  const form = useForm({
    resolver: zodResolver(createSpaceSchema(otherSpaces)),
    defaultValues: space ? getFormValues(space) : NEW_SPACE_VALUES,
  });
  return { form, otherSpaces: { ...officeSpaces, items: otherSpaces } };
}

export type SpaceForm = ReturnType<typeof useSpaceForm>;
