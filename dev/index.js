import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { DevApp } from './DevApp';

// Required lazily, because the device services' modules throw when a browser evaluates them.
const services =
  Platform.OS === 'web'
    ? require('./browserServices').createBrowserServices()
    : require('./phoneServices').createPhoneServices();

registerRootComponent(() => <DevApp services={services} />);
