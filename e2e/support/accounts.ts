import { randomUUID } from 'node:crypto';

import axios, { type AxiosInstance } from 'axios';

import type { Me, Media, Session } from '@/api/generated/api.schemas';

import { API_URL } from './environment';
import { loadSampleImage } from './server';

/** `api` sends requests with the account's token. */
export type Account = Me & { token: string; api: AxiosInstance };

/** Signs in to a sample account, or creates an account that has not started onboarding. */
export async function getAccount(email = `robin.${randomUUID().slice(0, 8)}@example.com`): Promise<Account> {
  const api = axios.create({ baseURL: API_URL, proxy: false });
  const { token, user } = (await api.post<Session>('/dev/login', { email })).data;
  api.defaults.headers.common.Authorization = `Bearer ${token}`;
  return { ...user, token, api };
}

/** Creates an account that has finished onboarding and has nothing saved. */
export async function createAccount(displayName = 'Robin Test'): Promise<Account> {
  const account = await getAccount();
  const { data: user } = await account.api.patch<Me>('/me', {
    displayName,
    handle: `robin.${randomUUID().slice(0, 6)}`,
    styles: ['minimalist', 'classic', 'streetwear'],
    onboardingStep: 'done',
  });
  return { ...account, ...user };
}

export async function uploadSampleImage({ api }: Account, samplePath: string) {
  const { name, mimeType, buffer } = await loadSampleImage(samplePath);
  const form = new FormData();
  form.append('file', new Blob([buffer], { type: mimeType }), name);
  return (await api.post<Media>('/media', form)).data;
}
