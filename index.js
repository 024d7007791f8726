import { API_URL } from '@env';
import { AppRegistry } from 'react-native';
import { createNativeDevice } from '@/device/native/createNativeDevice';
import App from './App';
import { name as appName } from './app.json';

// Bundling fails when API_URL is unset: see babel.config.js.
const apiUrl = API_URL;
const device = createNativeDevice(apiUrl);

function ReleaseApp() {
  return <App apiUrl={apiUrl} device={device} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
