import { screen } from '@testing-library/react-native';
import * as scaling from '@domain/recipes/scaling';
import * as amountFormat from '@/i18n/formatAmount';
import { openStoredRecipe, pressControl, renderApp } from './support/renderApp';

beforeEach(() => renderApp({ privacyPolicyUrl: 'https://policy.invalid/' }));
afterEach(() => jest.restoreAllMocks());

it.each([
  ['Discover', /You're offline/],
  ['Planner', 'Banana porridge'],
  ['Shopping', 'Baking paper'],
  ['My recipes', '1/20'],
  ['Profile', 'Contact support'],
])('opens the tab %s, which shows %s', async (name, expectedText) => {
  await pressControl('button', name);
  expect(screen.getByRole('button', { name })).toBeSelected();
  expect(screen.getAllByText(expectedText)[0]).toBeVisible();
});

it('opens a stored recipe', async () => {
  await openStoredRecipe();
  expect(screen.getByText('200 g')).toBeVisible();
});

describe('a tick', () => {
  beforeEach(() => pressControl('button', 'Shopping'));

  it('shows at once and joins the waiting changes', async () => {
    await pressControl('checkbox', 'Walnuts');
    expect(screen.getByRole('checkbox', { name: 'Walnuts' })).toBeChecked();
    expect(screen.getByText(/5 changes will sync/)).toBeVisible();
  });

  it('renders only its own row', async () => {
    // A row formats its amount once per render.
    const formatAmount = jest.spyOn(amountFormat, 'formatAmount');
    await pressControl('checkbox', 'Walnuts');
    expect(formatAmount.mock.calls).toMatchObject([[{ name: 'walnuts' }]]);
  });
});

describe('the Paywall without Subscriptions', () => {
  beforeEach(async () => {
    await pressControl('button', 'Profile');
    await pressControl('button', /Plus/);
  });

  it('offers the trial', () => {
    expect(
      screen.getByRole('button', { name: 'Start 14-day free trial' }),
    ).toBeEnabled();
  });

  it('says that purchases are unavailable, and offers none', () => {
    expect(screen.getByText(/Purchases are unavailable/)).toBeVisible();
    expect(screen.queryByText(/Subscribe|Restore/)).toBeNull();
  });
});

describe('a screen that crashes', () => {
  beforeEach(async () => {
    jest.spyOn(scaling, 'scaleLines').mockImplementation(() => {
      throw new Error('Injected render error');
    });
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await openStoredRecipe();
  });

  it('offers a way back', async () => {
    expect(screen.getByText('This screen ran into a problem')).toBeVisible();
    await pressControl('button', 'Go back');
    expect(screen.getByText('1/20')).toBeVisible();
  });

  it('offers to contact support', async () => {
    await pressControl('button', 'Contact support');
    expect(screen.getByRole('button', { name: /^Send/ })).toBeVisible();
  });
});

it("links the build's privacy policy from About", async () => {
  await pressControl('button', 'Profile');
  await pressControl('button', 'About Lovage');
  await pressControl('button', 'Privacy policy');
  expect(screen.getByText('policy.invalid')).toBeVisible();
});
