import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { enqueueGarmentCreation, enqueueGarmentDeletion } from '@/hooks/wardrobe/garmentMutations';
import { saveOutfit, saveWear } from '@/hooks/wardrobe/outfitMutations';
import { enqueuePlanCreation } from '@/hooks/wardrobe/planMutations';
import { garmentsQuery, outfitsQuery, plansQuery } from '@/hooks/wardrobe/queries';
import { endSession, startSession } from '@/stores/authStore';
import { resetMutationQueue, restoreMutationQueue, useMutationQueueStore } from '@/stores/mutationQueueStore';
import { buildPage, fakeServices, listRequestBodies, mockApi, setOnline, TEST_PHOTO } from '@/testing';
import { buildGarment, buildGarmentPhoto, buildOutfit, buildPlan, seedWardrobe } from '@/testing/wardrobe';

import { replayMutations } from './mutationQueue';
import { restorePersistedQueries, subscribeToPersistedQueries, waitForQueryWrites } from './persistedQueries';
import { useMutationReplay } from './useMutationReplay';

const SHIRT = buildGarment('Shirt');
const OUTFIT = buildOutfit([SHIRT]);
const PLAN = buildPlan();

const getQueue = useMutationQueueStore.getState;
const listRequests = () => mockApi.history.map(({ method, url }) => `${method} ${url}`);
const waitForEmptyQueue = () => waitFor(() => expect(getQueue().pendingMutations).toEqual([]));

async function reconnectDevice() {
  setOnline(true);
  await replayMutations();
}

async function restoreStoredData(userId: string) {
  await Promise.all([restoreMutationQueue(userId), restorePersistedQueries(userId)]);
}

async function restartApp() {
  await waitForQueryWrites();
  queryClient.clear();
  resetMutationQueue();
  await restoreStoredData('user-1');
}

async function switchUser() {
  await endSession();
  await startSession({ token: 'second-token', userId: 'user-2' });
  await restoreStoredData('user-2');
}

function enqueuePhotographedShirt() {
  mockApi.onPost('/media').reply(201, { id: 'media-1' });
  mockApi.onPost('/wardrobe/photos').reply(201, buildGarmentPhoto());
  return enqueueGarmentCreation({
    id: 'new-shirt',
    createdAt: SHIRT.createdAt,
    fields: { name: '', brand: '', category: 'top', colour: null, season: null, priceMinor: null, tags: [] },
    isReviewed: false,
    photo: { id: 'photo-1', file: TEST_PHOTO },
  });
}

let unsubscribe: () => void;

beforeEach(() => {
  unsubscribe = subscribeToPersistedQueries('user-1');
  seedWardrobe({ garments: [SHIRT], outfits: [OUTFIT] });
  setOnline(false);
});

afterEach(() => unsubscribe());

describe('persistence', () => {
  test('the cache and a pending edit are both shown after a restart', async () => {
    await saveOutfit({ ...OUTFIT, name: 'Renamed' }, OUTFIT);

    await restartApp();

    expect(outfitsQuery.getData()).toEqual([{ ...OUTFIT, name: 'Renamed' }]);
  });

  test('a confirmed edit is shown after a restart', async () => {
    mockApi.onPost('/plans').reply(201, PLAN);
    await enqueuePlanCreation(PLAN);
    await reconnectDevice();

    await restartApp();

    expect(plansQuery.getData()).toEqual([PLAN]);
  });

  test('stored data of the wrong shape is ignored', async () => {
    queryClient.setQueryData(plansQuery.queryKey, [{ id: 7 }]);

    await restartApp();

    expect(plansQuery.getData()).toBeUndefined();
  });

  test('an edit that cannot be stored is refused and never sent', async () => {
    await waitForQueryWrites();
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk full'));

    const isSaved = await enqueuePlanCreation(PLAN);
    await reconnectDevice();

    expect([isSaved, plansQuery.getData(), listRequests()]).toEqual([false, [], []]);
  });
});

describe('replay', () => {
  test('a creation and a renaming are sent in order after a restart', async () => {
    const outfit = buildOutfit([SHIRT], { id: 'outfit-2' });
    mockApi.onAny().reply(200, outfit);
    await saveOutfit(outfit);
    await saveOutfit({ ...outfit, name: 'Renamed' }, outfit);
    await restartApp();

    await reconnectDevice();

    expect(listRequests()).toEqual(['post /outfits', 'patch /outfits/outfit-2']);
  });

  test('two online events send a queued wear once', async () => {
    mockApi.onPut('/outfits/outfit-1/wear').reply(200, { outfit: OUTFIT, garments: [{ ...SHIRT, wearCount: 1 }] });
    await saveWear(OUTFIT.id, '2027-01-05', true);
    renderHook(useMutationReplay);

    [true, false, true].forEach(setOnline);
    await waitForEmptyQueue();

    expect([listRequests().length, garmentsQuery.getData()[0].wearCount]).toEqual([1, 1]);
  });

  test('a server failure holds back later edits', async () => {
    mockApi.onPost('/plans').reply(503);
    await enqueuePlanCreation(PLAN);
    await enqueueGarmentDeletion(SHIRT);

    await reconnectDevice();

    expect([listRequests(), getQueue().pendingMutations.length]).toEqual([['post /plans'], 2]);
  });

  test('a rejected edit does not hold back later edits', async () => {
    mockApi.onPost('/plans').reply(400);
    await enqueuePlanCreation(PLAN);
    await enqueueGarmentDeletion(SHIRT);

    await reconnectDevice();

    expect(listRequests()).toEqual(['post /plans', 'delete /wardrobe/shirt']);
  });

  test('a rejected edit is undone', async () => {
    mockApi.onPost('/plans').reply(400);
    await enqueuePlanCreation(PLAN);

    await reconnectDevice();

    expect(plansQuery.getData()).toEqual([]);
  });

  test('deleting a garment that is already gone is not a rejection', async () => {
    await enqueueGarmentDeletion(SHIRT);

    await reconnectDevice();

    expect([garmentsQuery.getData(), getQueue().rejectedMutations]).toEqual([[], []]);
  });

  test('a lost response is retried with the same garment id', async () => {
    mockApi.onPost('/wardrobe').networkErrorOnce().onPost('/wardrobe').reply(201, buildGarment('New shirt'));
    await enqueuePhotographedShirt();
    await reconnectDevice();

    await replayMutations();

    expect(listRequestBodies('post', '/wardrobe').map((body) => body.id)).toEqual(['new-shirt', 'new-shirt']);
    expect(garmentsQuery.getData().map((garment) => garment.id)).toEqual(['new-shirt', 'shirt']);
  });

  test.each([
    [201, 1],
    [503, 0],
  ])('status %d deletes the queued photo %d times', async (status, deletionCount) => {
    mockApi.onPost('/wardrobe').reply(status, buildGarment('New shirt'));
    await enqueuePhotographedShirt();

    await reconnectDevice();

    expect(fakeServices.files.deleteFile).toHaveBeenCalledTimes(deletionCount);
  });
});

describe('refetching', () => {
  test('a pending edit stays visible over fresh data', async () => {
    await saveOutfit({ ...OUTFIT, name: 'Renamed' }, OUTFIT);

    seedWardrobe({ outfits: [{ ...OUTFIT, dates: ['2027-05-13'] }] });

    expect(outfitsQuery.getData()).toMatchObject([{ name: 'Renamed', dates: ['2027-05-13'] }]);
  });

  test('a pending wear is not added to data that already includes it', async () => {
    await saveWear(OUTFIT.id, '2027-01-05', true);

    seedWardrobe({ garments: [{ ...SHIRT, wearCount: 1 }] });

    expect(garmentsQuery.getData()[0].wearCount).toBe(1);
  });

  test('a response that was read before an edit does not overwrite it', async () => {
    let sendStaleResponse;
    const staleResponse = new Promise((resolve) => (sendStaleResponse = () => resolve([200, buildPage([])])));
    mockApi
      .onGet('/plans')
      .replyOnce(() => staleResponse)
      .onGet('/plans')
      .reply(200, buildPage([PLAN]));
    mockApi.onPost('/plans').reply(201, PLAN);
    await enqueuePlanCreation(PLAN);
    setOnline(true);
    const refetch = queryClient.prefetchQuery({ ...plansQuery.options, staleTime: 0 });
    await replayMutations();

    sendStaleResponse();
    await refetch;

    expect(plansQuery.getData()).toEqual([PLAN]);
  });
});

describe('switching user', () => {
  test('nothing of the first user is shown, stored or sent', async () => {
    await enqueuePlanCreation(PLAN);

    await switchUser();
    await reconnectDevice();

    expect([garmentsQuery.getData(), await AsyncStorage.getAllKeys(), listRequests()]).toEqual([undefined, [], []]);
  });

  test('an upload in flight does not continue with the second token', async () => {
    await enqueuePhotographedShirt();
    mockApi.onPost('/media').reply(() => switchUser().then(() => [201, { id: 'media-1' }]));

    await reconnectDevice();

    expect(mockApi.history.post.map((request) => request.url)).toEqual(['/media']);
  });
});

describe('after a 401', () => {
  beforeEach(async () => {
    mockApi.onPost('/plans').replyOnce(401).onPost('/plans').reply(201, PLAN);
    await enqueuePlanCreation(PLAN);
    await reconnectDevice();
    mockApi.resetHistory();
  });

  test.each([
    ['user-1', ['post /plans']],
    ['user-2', []],
  ])("a sign-in as %s replays %j of user-1's edits", async (userId, expected) => {
    await startSession({ token: 'second-token', userId });
    await restoreStoredData(userId);

    await replayMutations();

    expect(listRequests()).toEqual(expected);
  });

  test('only the queue stays in storage', async () => {
    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual(['offline/user-1/mutation-queue/0']));
  });

  test('queued photos are not deleted', () => {
    expect(fakeServices.files.deleteUserFiles).not.toHaveBeenCalled();
  });
});
