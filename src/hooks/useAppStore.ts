import { createContext, useContext } from 'react';
import { type ExtractState, type StoreApi, useStore } from 'zustand';

import type { Services } from '../services/Services';
import type { Stores } from '../store/createStores';

export type AppContextValue = { services: Services; stores: Stores };

type StoreName = keyof Stores;
type StoreStates = { [Name in StoreName]: ExtractState<Stores[Name]> };
type ActionName<State> = {
  [Key in keyof State]: State[Key] extends (...parameters: never[]) => unknown ? Key : never;
}[keyof State];
type Actions<State> = Pick<State, ActionName<State>>;

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('AppContext has no provider');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

/** For subscriptions outside rendering, such as feeding a Reanimated shared value. */
export function useStores(): Stores {
  return useAppContext().stores;
}

function useNamedStore<Name extends StoreName>(storeName: Name): StoreApi<StoreStates[Name]> {
  const stores: { [Key in StoreName]: StoreApi<StoreStates[Key]> } = useStores();
  return stores[storeName];
}

/** Renders again when the selected value changes. */
export function useAppStore<Name extends StoreName, Selected>(
  storeName: Name,
  selector: (state: StoreStates[Name]) => Selected,
): Selected {
  return useStore(useNamedStore(storeName), selector);
}

/** Returns the store's functions, which never change, without subscribing. */
export function useActions<Name extends StoreName>(storeName: Name): Actions<StoreStates[Name]> {
  return useNamedStore(storeName).getState();
}
