export * from './actions';
export { fakeServices, TEST_PHOTO } from './fakeServices';
export * from './network';
export * from './renderScreen';
