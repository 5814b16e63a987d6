import { createContext, type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import type { AppServices } from '../services/types';
import { createAppStore } from '../store/createAppStore';
import type { AppActions, AppState, AppStore } from '../store/types';
import { useRequiredContext } from './useRequiredContext';

interface StoreContextValue {
  services: AppServices;
  store: AppStore;
}

interface StoreProviderProps {
  services: AppServices;
  children: ReactNode;
}

const StoreContext = createContext<StoreContextValue | undefined>(undefined);

export function StoreProvider({ services, children }: StoreProviderProps): ReactNode {
  const [value] = useState(() => ({ services, store: createAppStore(services) }));
  return <StoreContext value={value}>{children}</StoreContext>;
}

function useStoreContext(): StoreContextValue {
  return useRequiredContext(StoreContext, 'StoreProvider');
}

/** `selector` must return a stored reference or a primitive; a fresh object renders forever. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useStoreContext().store, selector);
}

/** Actions never change, so this hook does not subscribe. */
export function useActions(): AppActions {
  return useStoreContext().store.getInitialState();
}

export function useServices(): AppServices {
  return useStoreContext().services;
}
