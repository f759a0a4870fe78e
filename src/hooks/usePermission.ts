import { useEffect, useState } from 'react';

import type { PermissionName, PermissionStatus } from '@/services/system/permissions';

import { useServices } from './useStores';

export interface PermissionState {
  name: PermissionName;
  status: PermissionStatus;
  isRefused: boolean;
  /** Prompts unless access is granted, and resolves with whether it is. Never rejects. */
  requestAccess(): Promise<boolean>;
  openSettings(): void;
}

/** Reads the status again whenever the app returns to the foreground. */
export function usePermission(name: PermissionName): PermissionState {
  const { permissions, lifecycle, logger } = useServices();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    function readStatus(): void {
      permissions.getStatus(name).then(setStatus, (error: unknown) => {
        logger.logError(`Could not read the permission "${name}"`, error);
      });
    }
    readStatus();
    return lifecycle.addActiveListener((isActive) => {
      if (isActive) readStatus();
    });
  }, [name, permissions, lifecycle, logger]);

  async function requestAccess(): Promise<boolean> {
    if (status === 'granted') return true;
    const answer = await permissions.requestPermission(name).catch((error: unknown) => {
      logger.logError(`Could not request the permission "${name}"`, error);
      return 'denied' as const;
    });
    setStatus(answer);
    return answer === 'granted';
  }

  function openSettings(): void {
    permissions.openSystemSettings().catch((error: unknown) => {
      logger.logError('Could not open the system settings', error);
    });
  }

  const isRefused = status === 'denied' || status === 'blocked';
  return { name, status, isRefused, requestAccess, openSettings };
}
