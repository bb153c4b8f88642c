import { createContext, use, type ComponentType, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { IsoDate } from '../lib/calendar/date';
import type { Services } from '../lib/services';
import type { AppStore } from '../lib/stores/app-store';
import type { Stores } from '../lib/stores/create-stores';

export interface PagerProps {
  page: number;
  onPageChange(page: number): void;
  children: ReactElement[];
}

export interface DateFieldProps {
  label: string;
  value: IsoDate | null;
  earliest: IsoDate;
  latest: IsoDate;
  error?: string;
  onChange(date: IsoDate): void;
}

export interface TimeFieldProps {
  label: string;
  /** HH:mm */
  value: string | null;
  error?: string;
  onChange(time: string): void;
}

/** Controls with native code behind them, which the entry point hands in. */
export interface Controls {
  Pager: ComponentType<PagerProps>;
  DateField: ComponentType<DateFieldProps>;
  TimeField: ComponentType<TimeFieldProps>;
}

export interface App {
  store: AppStore;
  services: Services;
  controls: Controls;
}

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('An entry point must provide AppContext');
  return app;
}

export function useStores(): Stores {
  const stores = useStore(useApp().store, (state) => state.stores);
  if (!stores) throw new Error('The root layout must wait for the launch');
  return stores;
}
