import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createNativeDeviceServices } from './src/device/native/createNativeDeviceServices';
import { App } from './src/ui/app/App';

const deviceServices = createNativeDeviceServices();

AppRegistry.registerComponent(appName, () => () => createElement(App, { deviceServices }));
