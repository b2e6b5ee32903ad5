import { createStore, type StoreApi } from 'zustand/vanilla';
import type { OutboxItem } from '../domain/model';
import type { Services } from '../services/Services';
import { writeStoredValue } from './persistence/storedValues';

export interface OutboxState {
  /** Newest first. */
  items: OutboxItem[];
  saveItems(items: OutboxItem[]): void;
}

export function createOutboxStore({ storage }: Services): StoreApi<OutboxState> {
  return createStore(set => ({
    items: [],
    saveItems(items) {
      writeStoredValue(storage, 'feedbackOutbox', items);
      set({ items });
    },
  }));
}
