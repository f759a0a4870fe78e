import { useState } from 'react';

import { formatNameError } from '@/data/strings/profileStrings';
import { findTileOwner, findUnusedTile, type ProfileTile } from '@/domain/profileTiles';
import { EXERCISE_TYPES } from '@/domain/schemas/exercise';
import type { ChildProfile } from '@/domain/schemas/profile';
import { cleanSingleLineText } from '@/domain/userText';

import { useStoreValue } from './useStores';

type ProfileFields = Omit<ChildProfile, 'id' | 'lastStationId' | 'createdAt'>;

export interface ProfileForm {
  /** The name is as typed. */
  fields: ProfileFields;
  cleanName: string;
  nameError: string | null;
  isNameDuplicate: boolean;
  /** Another child who has the chosen avatar and colour. */
  tileOwner: ChildProfile | undefined;
  unusedTile: ProfileTile | undefined;
  hasChanges: boolean;
  updateFields(change: Partial<ProfileFields>): void;
}

/** A class is entered in one sitting, so a new child joins the group of the previous one. */
function createDefaultFields(profiles: ChildProfile[]): ProfileFields {
  const tile = findUnusedTile(profiles) ?? { avatarId: 0, colorId: 0 };
  return { name: '', ...tile, group: profiles.at(-1)?.group ?? 'kg', fixedLevels: {} };
}

function areFieldsEqual(first: ProfileFields, second: ProfileFields): boolean {
  return (
    cleanSingleLineText(first.name) === cleanSingleLineText(second.name) &&
    first.avatarId === second.avatarId &&
    first.colorId === second.colorId &&
    first.group === second.group &&
    EXERCISE_TYPES.every((type) => first.fixedLevels[type] === second.fixedLevels[type])
  );
}

/** The editable fields of the child `childId`, or of a new child when no profile has that id. */
export function useProfileForm(childId: string): ProfileForm {
  const profiles = useStoreValue('profiles', (state) => state.profiles);
  const [initialFields] = useState<ProfileFields>(
    () => profiles.find(({ id }) => id === childId) ?? createDefaultFields(profiles),
  );
  const [fields, setFields] = useState(initialFields);
  const otherProfiles = profiles.filter(({ id }) => id !== childId);
  const cleanName = cleanSingleLineText(fields.name);

  return {
    fields,
    cleanName,
    nameError: formatNameError(cleanName),
    isNameDuplicate: otherProfiles.some(({ name }) => name === cleanName),
    tileOwner: findTileOwner(otherProfiles, fields),
    unusedTile: findUnusedTile(otherProfiles),
    hasChanges: !areFieldsEqual(fields, initialFields),
    updateFields: (change) => setFields((current) => ({ ...current, ...change })),
  };
}
