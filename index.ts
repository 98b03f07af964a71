import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { defineMissedNotificationTask } from '@/hooks/notifications/pushDelivery';
import { createDeviceServices } from '@/services/device';

import { App } from './App';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the bundle was built');

const services = createDeviceServices(apiUrl);
defineMissedNotificationTask(services);

registerRootComponent(() => createElement(App, { services }));
