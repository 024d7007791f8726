import { render, screen } from '@testing-library/react-native';
import { createStore, Provider } from 'jotai';
import { AdSlot, isFollowedByAd } from '@/components/ads/AdSlot';
import '@/i18n';
import { profileAtom } from '@/store/atoms/account';

function renderAdSlot(profile) {
  const store = createStore();
  store.set(profileAtom, profile);
  render(
    <Provider store={store}>
      <AdSlot style={null} />
    </Provider>,
  );
}

it.each([
  ['a guest', null],
  ['a Standard member', { tier: 'standard' }],
])('shows a placeholder to %s', (_name, profile) => {
  renderAdSlot(profile);
  expect(screen.getByText('Advertisement')).toBeVisible();
});

it.each(['trial', 'monthly'])(
  'leaves not even a gap for the period %s',
  period => {
    renderAdSlot({ tier: 'plus', entitlement: { active: true, period } });
    expect(screen.toJSON()).toBeNull();
  },
);

it('follows every eighth card', () => {
  expect([...Array(20).keys()].filter(isFollowedByAd)).toEqual([7, 15]);
});
