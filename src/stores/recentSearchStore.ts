import { z } from 'zod';
import { create } from 'zustand';

import { readUserValue, writeUserValue } from '@/services/userStorage';

import { registerSignOutCleanup, useAuthStore } from './authStore';

const MAX_QUERY_COUNT = 8;
const STORAGE_ENTRY = { name: 'recent-searches', version: 1 };
const queriesSchema = z.array(z.string()).catch([]);

export const useRecentSearchStore = create<{ queries: string[] }>(() => ({ queries: [] }));

registerSignOutCleanup(() => useRecentSearchStore.setState({ queries: [] }));

function saveQueries(queries: string[]) {
  const { userId } = useAuthStore.getState();
  if (!userId) return;
  useRecentSearchStore.setState({ queries });
  // If storage is full, the queries last until the app closes.
  writeUserValue(userId, STORAGE_ENTRY, queries).catch(() => undefined);
}

function listOtherQueries(query: string) {
  return useRecentSearchStore.getState().queries.filter((other) => other.toLowerCase() !== query.toLowerCase());
}

export async function restoreRecentSearches(userId: string) {
  useRecentSearchStore.setState({ queries: queriesSchema.parse(await readUserValue(userId, STORAGE_ENTRY)) });
}

export function addRecentSearch(query: string) {
  saveQueries([query, ...listOtherQueries(query)].slice(0, MAX_QUERY_COUNT));
}

export function removeRecentSearch(query: string) {
  saveQueries(listOtherQueries(query));
}

export function clearRecentSearches() {
  saveQueries([]);
}
