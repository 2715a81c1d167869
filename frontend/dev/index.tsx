import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';
import { Platform } from 'react-native';

import { createBrowserServices } from './browserServices';
import { createPhoneServices } from './phoneServices';

registerApp(Platform.OS === 'web' ? createBrowserServices() : createPhoneServices());
