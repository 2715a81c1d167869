import type { Schemas } from '@/api/types';

export function createProfile(overrides: Partial<Schemas['Profile']> = {}): Schemas['Profile'] {
  return {
    id: 'profile-1',
    name: 'Jordan Ellis',
    email: 'jordan.ellis@example.com',
    phone: null,
    title: 'Associate Broker',
    role: 'agent',
    active: true,
    photoUrl: null,
    office: 'Chicago',
    officeId: 'office-1',
    team: 'Residential',
    teamId: 'team-1',
    timeZone: 'America/Chicago',
    createdAt: '2026-01-05T15:00:00Z',
    ...overrides,
  };
}
