import { API_URL, PRIVACY_POLICY_URL } from '@env';
import { AppRegistry } from 'react-native';
import { createNativeDevice } from '@/device/native/createNativeDevice';
import App from './App';
import { name as appName } from './app.json';

// scripts/checkApiUrl.js validates this value during bundling.
const apiUrl = API_URL;
const device = createNativeDevice(apiUrl);

function ReleaseApp() {
  return (
    <App
      apiUrl={apiUrl}
      privacyPolicyUrl={PRIVACY_POLICY_URL}
      device={device}
    />
  );
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
