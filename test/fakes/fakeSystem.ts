import type { AppLifecycle, Haptics, Logger } from '@/services/services';
import type { PermissionName, Permissions, PermissionStatus } from '@/services/system/permissions';

export interface FakePermissions extends Permissions {
  /** The current statuses; all `granted` at first. */
  statuses: Record<PermissionName, PermissionStatus>;
  /** The user's answer to a prompt, which appears for `undetermined` and `denied` only. */
  promptAnswers: Record<PermissionName, PermissionStatus>;
  requestedNames: PermissionName[];
  settingsOpenCount: number;
}

export function createFakePermissions(): FakePermissions {
  const permissions: FakePermissions = {
    statuses: { microphone: 'granted', camera: 'granted', photoLibrary: 'granted' },
    promptAnswers: { microphone: 'granted', camera: 'granted', photoLibrary: 'granted' },
    requestedNames: [],
    settingsOpenCount: 0,

    getStatus: async (name) => permissions.statuses[name],
    async requestPermission(name) {
      permissions.requestedNames.push(name);
      const status = permissions.statuses[name];
      if (status === 'undetermined' || status === 'denied') {
        permissions.statuses[name] = permissions.promptAnswers[name];
      }
      return permissions.statuses[name];
    },
    async openSystemSettings() {
      permissions.settingsOpenCount += 1;
    },
  };
  return permissions;
}

export interface FakeLifecycle extends AppLifecycle {
  listeners: Set<(isActive: boolean) => void>;
  /** Moves the app to the foreground or the background. */
  setActive(isActive: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const listeners: FakeLifecycle['listeners'] = new Set();
  return {
    listeners,
    addActiveListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setActive: (isActive) => [...listeners].forEach((listener) => listener(isActive)),
  };
}

export interface FakeHaptics extends Haptics {
  signals: ('touch' | 'success')[];
}

export function createFakeHaptics(): FakeHaptics {
  const signals: FakeHaptics['signals'] = [];
  return {
    signals,
    signalTouch: () => void signals.push('touch'),
    signalSuccess: () => void signals.push('success'),
  };
}

export interface FakeLogger extends Logger {
  errors: { message: string; cause: unknown }[];
}

export function createFakeLogger(): FakeLogger {
  const errors: FakeLogger['errors'] = [];
  return { errors, logError: (message, cause) => void errors.push({ message, cause }) };
}
