import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { openStoredRecipe, pressControl, renderApp } from './support/renderApp';

beforeEach(async () => {
  await renderApp();
  await openStoredRecipe();
  jest.clearAllMocks();
});

describe('the screen beneath a sheet', () => {
  const queryCookingButton = () =>
    screen.queryByRole('button', { name: 'Start cooking' });

  beforeEach(() => pressControl('button', 'Add to week'));

  it('is hidden from screen readers', () => {
    expect(queryCookingButton()).toBeNull();
  });

  it('returns when the sheet closes', async () => {
    await pressControl('button', 'Close');
    expect(queryCookingButton()).toBeVisible();
  });
});

it('announces a changed number of servings', async () => {
  await pressControl('button', 'Servings: more');
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['3'],
  ]);
});

it("announces a field's error", async () => {
  await pressControl('button', 'Back');
  await pressControl('button', 'Import');
  await pressControl('button', 'Import recipe');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    screen.getByRole('alert').props.children,
  );
});
