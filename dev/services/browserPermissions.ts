import { createExpoPermissions } from '@/services/system/expoPermissions';
import type { PermissionName, Permissions, PermissionStatus } from '@/services/system/permissions';

const SITE_SETTINGS_HINT = 'בדפדפן משנים את ההרשאות דרך הסמל שליד שורת הכתובת.';

/** A browser does not prompt again while the site's permission state is `denied`. */
async function detectBlocked(
  name: PermissionName,
  status: PermissionStatus,
): Promise<PermissionStatus> {
  if (status !== 'denied' || name === 'photoLibrary') return status;
  const { state } = await navigator.permissions.query({ name });
  return state === 'denied' ? 'blocked' : status;
}

/** The phone's adapter, except that Expo's web modules report `canAskAgain` for every refusal. */
export function createBrowserPermissions(): Permissions {
  const { getStatus, requestPermission } = createExpoPermissions();
  return {
    getStatus: async (name) => detectBlocked(name, await getStatus(name)),
    requestPermission: async (name) => detectBlocked(name, await requestPermission(name)),
    openSystemSettings: async () => window.alert(SITE_SETTINGS_HINT),
  };
}
