import { toAssetUri, type MediaUri } from '@/domain/schemas/mediaUri';

import avatars from './avatars.json';

export interface AvatarImage {
  imageUri: MediaUri;
  label: string;
}

export function getAvatar(avatarId: number): AvatarImage {
  const avatar = avatars[avatarId];
  if (!avatar) {
    throw new RangeError(`avatarId must be below ${avatars.length}, got ${avatarId}`);
  }
  return { imageUri: toAssetUri(`avatars/${avatar.name}`), label: avatar.label };
}
