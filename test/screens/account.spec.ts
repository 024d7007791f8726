import { LONG_TEXT } from './support/accounts';
import { auditScreen, fillField, NETWORK_FAULT } from './support/auditScreen';

const GUEST = { path: '/profile' };
const MEMBER = { ...GUEST, account: 'newMember' };
const fillEmail = fillField(
  'E-mail',
  'someone.with.an.unusually.long.address@example.com',
);
const RESET_REQUEST = ['Sign in', 'Forgotten your password?', fillEmail];

auditScreen('profile-guest', GUEST);
auditScreen('profile-trial', { ...GUEST, account: 'plus' });
auditScreen('profile-offline', {
  ...GUEST,
  account: 'allergic',
  steps: [phone => phone.setOffline(true)],
});
auditScreen('profile-error', {
  ...MEMBER,
  handleApiRoute: route => route.fulfill({ status: 503 }),
  expectedText: 'Lovage is having trouble',
});
auditScreen('sign-out', { ...MEMBER, steps: ['Sign out'] });
auditScreen('delete-account', { ...MEMBER, steps: ['Delete account'] });
auditScreen('about', { ...GUEST, steps: ['About Lovage'] });

auditScreen('preferences-diet', { ...MEMBER, steps: [/^Diet/] });
auditScreen('preferences-exclusions', {
  ...GUEST,
  account: 'allergic',
  steps: [/^Exclusions Onion/],
});
auditScreen('preferences-nutrients', {
  ...MEMBER,
  steps: [/^Nutrient defaults/, 'Set from daily goals'],
});
auditScreen('preferences-household', {
  ...MEMBER,
  steps: [/^Household size/, 'People: more', NETWORK_FAULT, 'Save'],
});

auditScreen('register-empty', {
  ...GUEST,
  steps: ['Create account', fillField('E-mail', ''), 'Create account'],
});
auditScreen('sign-in', {
  ...GUEST,
  steps: [
    'Sign in',
    fillEmail,
    fillField('Password', 'incorrect'),
    NETWORK_FAULT,
    'Sign in',
  ],
});
auditScreen('reset-request', {
  ...GUEST,
  steps: [...RESET_REQUEST, NETWORK_FAULT, 'Send code'],
});
auditScreen('reset-password', {
  ...GUEST,
  steps: [
    ...RESET_REQUEST,
    'Send code',
    fillField('Code', '123456'),
    fillField('New password', 'a long password'),
    NETWORK_FAULT,
    'Set password and sign in',
  ],
});
auditScreen('change-password', {
  ...MEMBER,
  steps: [
    'Change password',
    fillField('Current password', 'incorrect'),
    fillField('New password', 'a long password'),
    NETWORK_FAULT,
    'Change password',
  ],
});

auditScreen('paywall', { ...MEMBER, steps: ['Get Lovage Plus'] });
auditScreen('paywall-after-trial', {
  ...GUEST,
  account: 'plus',
  steps: ['Keep Plus after the trial'],
});
auditScreen('paywall-trial', {
  ...MEMBER,
  steps: ['Get Lovage Plus', NETWORK_FAULT, /^Start 14-day/],
});

auditScreen('support-empty', {
  ...GUEST,
  steps: [/^Contact support/, [/^Attach a screenshot/, 'checkbox'], 'Send'],
});
auditScreen('support', {
  ...MEMBER,
  steps: [
    /^Contact support/,
    fillField('Message', LONG_TEXT),
    NETWORK_FAULT,
    'Send',
  ],
});
