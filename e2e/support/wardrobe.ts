import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { Outfit } from '@/api/generated/api.schemas';

import type { Account } from './accounts';
import { chooseFiles, getButton, openTab } from './app';
import { loadSampleImage } from './server';

export async function createScannedGarment({ api }: Account, name: string) {
  const [product] = (await api.get('/products', { params: { category: 'top' } })).data.results;
  await api.post('/wardrobe', { id: randomUUID(), productId: product.id, category: 'top', name });
}

/** Chooses an action of the Wardrobe screen's floating button. */
export async function startAdding(page: Page, action: 'Take a photo' | 'Scan a barcode') {
  await getButton(page, 'Add to wardrobe').click();
  await getButton(page, action).click();
}

export async function photographGarment(page: Page, samplePath: string) {
  await startAdding(page, 'Take a photo');
  await chooseFiles(getButton(page, 'Take photo'), await loadSampleImage(samplePath));
}

export async function openCalendar(page: Page) {
  await openTab(page, 'Wardrobe');
  await getButton(page, 'Calendar').click();
}

type OutfitFields = { garmentName: string; name: string };

/** Fills the open Outfit Editor with one garment and saves. */
export async function saveNewOutfit(page: Page, { garmentName, name }: OutfitFields) {
  await getButton(page, 'Add pieces').click();
  await page.getByRole('checkbox', { name: garmentName }).click();
  await getButton(page, 'Use 1 piece').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, 'Save outfit').click();
}

/** Saves an outfit of one garment from the calendar. `day` is a cell's label, such as "Thursday 13 May". */
export async function planOutfit(page: Page, { day, ...fields }: OutfitFields & { day: string }) {
  await getButton(page, day).click();
  await saveNewOutfit(page, fields);
}

/** Waits until the account's only outfit on the server has the `expected` fields. */
export async function waitForOutfit({ api }: Account, expected: Partial<Outfit>) {
  await expect.poll(async () => (await api.get('/outfits')).data.results).toMatchObject([expected]);
}
