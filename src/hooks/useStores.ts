import { createContext, use } from 'react';
import { useStore, type ExtractState } from 'zustand';

import type { Services } from '@/services/services';
import type { Stores } from '@/stores/createStores';

export interface AppContextValue {
  services: Services;
  stores: Stores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const context = use(AppContext);
  if (!context) throw new Error('AppContext has no provider above this component');
  return context;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useStores(): Stores {
  return useAppContext().stores;
}

/** Subscribes to one value of one store: `useStoreValue('settings', (state) => state.settings)`. */
export function useStoreValue<Name extends keyof Stores, Value>(
  name: Name,
  selector: (state: ExtractState<Stores[Name]>) => Value,
): Value {
  return useStore(useStores()[name], selector);
}
