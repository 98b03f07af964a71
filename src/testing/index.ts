export * from './actions';
export { fakeServices, TEST_PHOTO } from './fakeServices';
export * from './fontScale';
export * from './network';
export * from './renderScreen';
