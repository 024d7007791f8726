import { createRoot } from 'react-dom/client';
import App from '../../App';
import { createLocalSubscriptions } from '../localSubscriptions';
import { createBrowserDevice, simulateShake } from './browserDevice';
import { makeHiddenViewsInert } from './inertHiddenViews';

const phoneElement = document.getElementById('phone');
if (!phoneElement) {
  throw new Error('index.html has no element with the id "phone"');
}
document.getElementById('shake')?.addEventListener('click', simulateShake);

makeHiddenViewsInert(phoneElement);

createRoot(phoneElement).render(
  <App
    apiUrl={`${window.location.origin}/api`}
    device={createBrowserDevice(phoneElement)}
    createSubscriptions={createLocalSubscriptions}
  />,
);
