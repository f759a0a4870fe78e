import type { Logger } from '../services';

export function createConsoleLogger(): Logger {
  return { logError: (message, cause) => console.error(message, cause ?? '') };
}
