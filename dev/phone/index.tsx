import { API_URL, PRIVACY_POLICY_URL } from '@env';
import { AppRegistry } from 'react-native';
import { createNativeDevice } from '@/device/native/createNativeDevice';
import App from '../../App';
import { name as appName } from '../../app.json';
import { createLocalSubscriptions } from '../localSubscriptions';
import { getDevServerUrl } from './devServerUrl';

const apiUrl = API_URL ?? getDevServerUrl();
const device = createNativeDevice(apiUrl);

function DevApp() {
  return (
    <App
      apiUrl={apiUrl}
      privacyPolicyUrl={PRIVACY_POLICY_URL}
      device={device}
      createSubscriptions={createLocalSubscriptions}
    />
  );
}

AppRegistry.registerComponent(appName, () => DevApp);
