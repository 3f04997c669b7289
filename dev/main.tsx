import { createRoot } from 'react-dom/client';
import { App } from '../src/ui/app/App';
import { createFakeDeviceServices } from './fakes/createFakeDeviceServices';
import './polyfills';
import './previewGlobals';

const { apiBaseUrl = `http://${location.hostname}:3000`, device, isOnline } = window.previewOptions ?? {};

const deviceServices = createFakeDeviceServices(apiBaseUrl);
Object.assign(deviceServices.device, device);
window.fakes = deviceServices;

deviceServices.networkStatus.setOnline(isOnline ?? navigator.onLine);
window.addEventListener('online', () => deviceServices.networkStatus.setOnline(true));
window.addEventListener('offline', () => deviceServices.networkStatus.setOnline(false));

createRoot(document.querySelector('#root') as HTMLElement).render(<App deviceServices={deviceServices} />);
