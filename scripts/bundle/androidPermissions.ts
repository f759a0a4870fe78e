const ALLOWED_PERMISSIONS = ['CAMERA', 'MODIFY_AUDIO_SETTINGS', 'RECORD_AUDIO', 'VIBRATE'].map(
  (name) => `android.permission.${name}`,
);

const PERMISSION_ELEMENT = /<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g;

/** Returns the permissions that a manifest requests, none removes, and the app does not need. */
export function findUnexpectedPermissions(manifests: string[]): string[] {
  const requestedNames = new Set<string>();
  const removedNames = new Set<string>();
  for (const [element, name = ''] of manifests.join('\n').matchAll(PERMISSION_ELEMENT)) {
    (element.includes('tools:node="remove"') ? removedNames : requestedNames).add(name);
  }
  return [...requestedNames].filter(
    (name) => !removedNames.has(name) && !ALLOWED_PERMISSIONS.includes(name),
  );
}
