import {
  auditScreen,
  createEmptyListHandler,
  fillField,
  NETWORK_FAULT,
} from './support/auditScreen';

const PLANNER = { account: 'plus', path: '/planner' };
const MEAL = /^Monday breakfast: /;
const THEMED_PLANS = ['Plan menu', /^Choose themed plan/];
const waitForWeek = phone => phone.findButton(/^Week balance/).waitFor();
const goOffline = async phone => {
  await waitForWeek(phone);
  await phone.setOffline(true);
};

auditScreen('planner', { ...PLANNER, steps: [NETWORK_FAULT] });
auditScreen('planner-empty', { path: PLANNER.path });
auditScreen('planner-distant-week', {
  ...PLANNER,
  steps: Array(3).fill('Previous week'),
});
auditScreen('planner-excluded-offline', {
  ...PLANNER,
  account: 'allergic',
  steps: [goOffline],
});
auditScreen('planner-generate', {
  ...PLANNER,
  steps: [waitForWeek, 'Plan menu', NETWORK_FAULT, /^Generate personal plan/],
});
auditScreen('plan-menu', {
  ...PLANNER,
  account: 'member',
  steps: ['Plan menu'],
});
auditScreen('plan-options', {
  ...PLANNER,
  steps: ['Plan menu', 'Plan options'],
});
auditScreen('meal-actions', { ...PLANNER, steps: [MEAL] });
auditScreen('meal-move', {
  ...PLANNER,
  steps: [MEAL, /^Move/, ['Tue', 'radio']],
});
auditScreen('swap', { ...PLANNER, steps: [MEAL, 'Swap'] });
auditScreen('swap-offline', { ...PLANNER, steps: [goOffline, MEAL, 'Swap'] });
auditScreen('swap-empty', {
  ...PLANNER,
  account: 'newMember',
  steps: ['Add lunch, Monday', ['My recipes', 'tab']],
});
auditScreen('swap-search', {
  ...PLANNER,
  steps: [MEAL, 'Swap', NETWORK_FAULT, fillField('Search all recipes', 'tofu')],
});
auditScreen('week-balance', { ...PLANNER, steps: [/^Week balance/] });
auditScreen('week-balance-partial-offline', {
  ...PLANNER,
  account: 'allergic',
  steps: [goOffline, /^Week balance/],
});

auditScreen('themed-plans', {
  ...PLANNER,
  steps: [NETWORK_FAULT, ...THEMED_PLANS],
});
auditScreen('themed-plans-empty', {
  ...PLANNER,
  handleApiRoute: createEmptyListHandler('/themed-plans'),
  expectedText: 'No themed plans right now',
  steps: THEMED_PLANS,
});
auditScreen('themed-plan', {
  ...PLANNER,
  account: 'allergic',
  steps: [
    ...THEMED_PLANS,
    phone => phone.findButton(/^A lighter week/).waitFor(),
    NETWORK_FAULT,
    /^A lighter week/,
  ],
});
