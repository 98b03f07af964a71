import { expect, type Page } from '@playwright/test';

import type { Look, LookCreateRequest } from '@/api/generated/api.schemas';

import { type Account, uploadSampleImage } from './accounts';
import { chooseFiles, getButton } from './app';
import { loadSampleImage } from './server';

export const LOOK_SAMPLE_PATH = 'looks/classic_1.svg';

/** Posts a look through the API and waits until it is published. */
export async function postLook(account: Account, fields: Partial<LookCreateRequest> = {}) {
  const media = await uploadSampleImage(account, LOOK_SAMPLE_PATH);
  const { data: look } = await account.api.post<Look>('/looks', { mediaIds: [media.id], ...fields });
  await expect.poll(async () => (await account.api.get<Look>(`/looks/${look.id}`)).data.status).toBe('published');
  return look;
}

export async function addComposerPhotos(page: Page, ...samplePaths: string[]) {
  const photos = await Promise.all(samplePaths.map(loadSampleImage));
  await getButton(page, 'Add photos or a video').click();
  await chooseFiles(getButton(page, 'Choose from gallery'), ...photos);
}

/** Taps the composer's photo at fractions `x` and `y` of its size. */
export async function tapComposerPhoto(page: Page, x: number, y: number) {
  const photo = page.getByRole('img', { name: 'Your photo' });
  const { width, height } = await photo.evaluate((element) => element.getBoundingClientRect());
  await photo.click({ position: { x: x * width, y: y * height } });
}

export async function chooseTagProduct(page: Page, searchText: string) {
  const picker = page.getByRole('dialog', { name: 'Tag an item' });
  await picker.getByLabel('Search by name or brand').fill(searchText);
  await getButton(picker, new RegExp(searchText, 'i')).first().click();
  await picker.waitFor({ state: 'detached' });
}
