import { expect, type Page } from '@playwright/test';

import type { Avatar, PaginatedProductSummaryList, ProductSummary } from '@/api/generated/api.schemas';

import { type Account, uploadSampleImage } from './accounts';
import { getButton } from './app';

export const JOB_TIMEOUT_MS = 90_000;

/** Creates an avatar and waits until its photo has been accepted. */
export async function createReadyAvatar(
  account: Account,
  { name = 'Me', isSelf = true, samplePath = 'people/figure_1.svg' } = {},
) {
  await account.api.put('/me/photo-consent');
  const media = await uploadSampleImage(account, samplePath);
  const { data: avatar } = await account.api.post<Avatar>('/avatars', {
    name,
    isSelf,
    consentGiven: !isSelf,
    mediaId: media.id,
  });
  const getStatus = async () => (await account.api.get<Avatar>(`/avatars/${avatar.id}`)).data.status;
  await expect.poll(getStatus, { timeout: JOB_TIMEOUT_MS }).toBe('ready');
  return avatar;
}

export async function getFirstProduct({ api }: Account, category: string) {
  const { data } = await api.get<PaginatedProductSummaryList>('/products', { params: { category } });
  return data.results[0]!;
}

/** Fills an empty slot of the Studio with a product from the picker. */
export async function fillSlot(page: Page, slot: 'top' | 'bottom' | 'layer' | 'shoes', product: ProductSummary) {
  await getButton(page, `Add ${slot}`).click();
  await page.getByRole('checkbox', { name: product.title, exact: true }).first().click();
  await getButton(page, 'Done').click();
}

export function getResultImage(page: Page) {
  return page.getByRole('img', { name: /^Try-on result/ });
}
