import type { ChildProfile } from '@/domain/schemas/profile';

export function buildProfile(overrides: Partial<ChildProfile> = {}): ChildProfile {
  return {
    id: 'child-1',
    name: 'נועה',
    avatarId: 0,
    colorId: 0,
    group: 'kg',
    fixedLevels: {},
    lastStationId: null,
    createdAt: '2026-09-01T08:00:00.000Z',
    ...overrides,
  };
}
