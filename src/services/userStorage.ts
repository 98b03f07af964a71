import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSerialRunner } from '@/utils/serialRunner';

const KEY_PREFIX = 'offline/';

/** A UTF-16 unit takes at most 3 bytes in UTF-8, so a chunk stays under 1 MB. Android cannot read a 2 MB row. */
const MAX_CHUNK_LENGTH = 300_000;

/** `version` identifies the value's shape. A value that was stored with another version is not read. */
export type StorageEntry = { name: string; version: number };

const runSerially = createSerialRunner();

const getUserPrefix = (userId: string) => `${KEY_PREFIX}${userId}/`;
const getEntryPrefix = (userId: string, { name }: StorageEntry) => `${getUserPrefix(userId)}${name}/`;

async function listKeys(prefix: string) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

function splitIntoChunks(text: string) {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Stores `value` as JSON, split across as many AsyncStorage values as it needs. */
export function writeUserValue(userId: string, entry: StorageEntry, value: unknown) {
  return runSerially(async () => {
    const prefix = getEntryPrefix(userId, entry);
    const chunks = splitIntoChunks(JSON.stringify({ version: entry.version, value }));
    await AsyncStorage.multiSet(chunks.map((chunk, index) => [prefix + index, chunk]));
    const surplusKeys = (await listKeys(prefix)).filter((key) => Number(key.slice(prefix.length)) >= chunks.length);
    await removeKeys(surplusKeys);
  });
}

/** Resolves to undefined when the value is absent, malformed or of another version. */
export function readUserValue(userId: string, entry: StorageEntry): Promise<unknown> {
  return runSerially(async () => {
    const prefix = getEntryPrefix(userId, entry);
    const keys = await listKeys(prefix);
    const chunks = await Promise.all(keys.map((_, index) => AsyncStorage.getItem(prefix + index)));
    try {
      const { version, value } = JSON.parse(chunks.join(''));
      return version === entry.version ? value : undefined;
    } catch {
      return undefined;
    }
  });
}

/** Deletes all of the user's values except that of `retainedEntry`. */
export function deleteUserValues(userId: string, retainedEntry?: StorageEntry) {
  const isRetained = (key: string) => retainedEntry && key.startsWith(getEntryPrefix(userId, retainedEntry));
  return runSerially(async () => {
    const keys = await listKeys(getUserPrefix(userId));
    await removeKeys(keys.filter((key) => !isRetained(key)));
  });
}

async function removeKeys(keys: string[]) {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
