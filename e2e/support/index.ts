export { expect } from '@playwright/test';

export * from './accounts';
export * from './app';
export { API_URL } from './environment';
export * from './fixtures';
export * from './screenshots';
export * from './server';
