import AsyncStorage from '@react-native-async-storage/async-storage';

import { readUserValue, writeUserValue } from './userStorage';

const ENTRY = { name: 'outfits', version: 1 };

async function listStoredValues() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) => value);
}

test('no stored value exceeds 1 MB, even of three-byte characters', async () => {
  await writeUserValue('user-1', ENTRY, '服'.repeat(1_000_000));

  const byteCounts = (await listStoredValues()).map((value) => Buffer.byteLength(value));

  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});

test('a value that spans several chunks is read back whole', async () => {
  const expected = Array.from({ length: 150_000 }, (_, index) => index).join();

  await writeUserValue('user-1', ENTRY, expected);

  expect(await readUserValue('user-1', ENTRY)).toBe(expected);
});

test.each(['', 'x'])('no chunk ends inside an emoji (prefix "%s")', async (prefix) => {
  await writeUserValue('user-1', ENTRY, prefix + '👗'.repeat(200_000));

  expect((await listStoredValues()).map((value) => value.isWellFormed())).toEqual([true, true]);
});

test('a short value replaces every chunk of a long one', async () => {
  await writeUserValue('user-1', ENTRY, 'x'.repeat(700_000));

  await writeUserValue('user-1', ENTRY, 'short');

  expect(await readUserValue('user-1', ENTRY)).toBe('short');
});

test('a value of another version is not read', async () => {
  await writeUserValue('user-1', ENTRY, 'old');

  expect(await readUserValue('user-1', { ...ENTRY, version: 2 })).toBeUndefined();
});

test('a truncated value is not read', async () => {
  await AsyncStorage.setItem('offline/user-1/outfits/0', '{"version":1,"value":[');

  expect(await readUserValue('user-1', ENTRY)).toBeUndefined();
});
