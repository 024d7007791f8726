import { createRoot } from 'react-dom/client';
import App from '../../App';
import { createLocalSubscriptions } from '../localSubscriptions';
import { createBrowserDevice, simulateShake } from './browserDevice';
import { emulateFontScale } from './fontScale';
import { removeHiddenViewsFromTabOrder } from './tabOrder';

const phoneElement = document.getElementById('phone');
if (!phoneElement) {
  throw new Error('index.html has no element with the id "phone"');
}
document.getElementById('shake')?.addEventListener('click', simulateShake);

removeHiddenViewsFromTabOrder(phoneElement);

const fontScale =
  Number(new URLSearchParams(window.location.search).get('fontScale')) || 1;
if (fontScale !== 1) {
  emulateFontScale(fontScale);
}

createRoot(phoneElement).render(
  <App
    apiUrl={`${window.location.origin}/api`}
    device={{ ...createBrowserDevice(phoneElement), fontScale }}
    createSubscriptions={createLocalSubscriptions}
  />,
);
