import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement, Fragment } from 'react';
import { Platform } from 'react-native';

import { defineMissedNotificationTask } from '@/hooks/notifications/pushDelivery';
import type { Services } from '@/services/types';

import { App } from '../App';
import { TestLogins } from './TestLogins';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT || '8000';

/* eslint-disable @typescript-eslint/no-require-imports -- Native modules throw when a browser imports them. */
function createServices(): Services {
  if (Platform.OS === 'web') {
    const { createBrowserServices }: typeof import('./fakes') = require('./fakes');
    return createBrowserServices(`http://${window.location.hostname}:${API_PORT}`);
  }
  // The API runs on the computer that serves the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  const { createDeviceServices }: typeof import('@/services/device') = require('@/services/device');
  return createDeviceServices(`http://${hostname}:${API_PORT}`);
}

const services = createServices();
defineMissedNotificationTask(services);

registerRootComponent(() => createElement(Fragment, null, createElement(App, { services }), createElement(TestLogins)));
