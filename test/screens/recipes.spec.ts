import { LONG_TEXT } from './support/accounts';
import {
  auditScreen,
  createEmptyListHandler,
  fillField,
  NETWORK_FAULT,
} from './support/auditScreen';

const CATALOGUE_RECIPE = { path: '/recipes/chana-masala' };
const MY_RECIPES = { account: 'member', path: '/my-recipes' };
const OWN_RECIPE = [LONG_TEXT, 'article'];
const fillMissingPageAddress = phone =>
  phone.fill('Web address', new URL('/api/missing', phone.page.url()).href);

auditScreen('recipe', { ...CATALOGUE_RECIPE, steps: [NETWORK_FAULT] });
auditScreen('recipe-missing', { path: '/recipes/missing' });
auditScreen('recipe-crashed', {
  ...CATALOGUE_RECIPE,
  handleApiRoute: createEmptyListHandler(CATALOGUE_RECIPE.path),
  expectedError: /^TypeError/,
  expectedText: 'This screen ran into a problem',
});
auditScreen('recipe-ingredients', {
  ...CATALOGUE_RECIPE,
  steps: ['Servings: more'],
});
auditScreen('recipe-steps', { ...CATALOGUE_RECIPE, steps: [['Steps', 'tab']] });
auditScreen('recipe-nutrients', {
  ...CATALOGUE_RECIPE,
  steps: [['Nutrients', 'tab']],
});
auditScreen('recipe-footprint', {
  ...CATALOGUE_RECIPE,
  steps: [/^Estimated footprint/],
});
auditScreen('add-to-week', {
  ...CATALOGUE_RECIPE,
  account: 'member',
  steps: ['Add to week', [/^Mon/, 'checkbox'], ['Breakfast', 'radio']],
});
auditScreen('own-recipe', { ...MY_RECIPES, steps: [OWN_RECIPE] });
auditScreen('own-recipe-menu', {
  ...MY_RECIPES,
  steps: [OWN_RECIPE, 'Recipe menu'],
});
auditScreen('own-recipe-delete', {
  ...MY_RECIPES,
  steps: [OWN_RECIPE, 'Recipe menu', 'Delete recipe'],
});
auditScreen('web-page-loading', {
  ...MY_RECIPES,
  spinnerCount: 1,
  steps: [
    OWN_RECIPE,
    phone => phone.page.route('**/api/health', () => {}),
    'Open the original page',
  ],
});
auditScreen('web-page-offline', {
  ...MY_RECIPES,
  steps: [
    OWN_RECIPE,
    phone => phone.setOffline(true),
    'Open the original page',
  ],
});

auditScreen('cooking', { ...MY_RECIPES, steps: [OWN_RECIPE, 'Start cooking'] });
auditScreen('cooking-timers', {
  ...MY_RECIPES,
  steps: [OWN_RECIPE, 'Start cooking', /^Start timer/, /^Start timer/, 'Next'],
});
auditScreen('cooking-ingredients', {
  ...MY_RECIPES,
  steps: [OWN_RECIPE, 'Start cooking', 'All ingredients'],
});

auditScreen('my-recipes', { ...MY_RECIPES, steps: [NETWORK_FAULT] });
auditScreen('my-recipes-empty', { ...MY_RECIPES, account: 'newMember' });
auditScreen('my-recipes-no-match', {
  ...MY_RECIPES,
  steps: [fillField('Search my recipes', 'zzz')],
});
auditScreen('my-recipes-hidden', {
  ...MY_RECIPES,
  account: 'allergic',
  steps: [/hidden by your exclusions/],
});
auditScreen('import', {
  ...MY_RECIPES,
  steps: ['Import', fillMissingPageAddress, NETWORK_FAULT, 'Import recipe'],
});
auditScreen('recipe-form-empty', {
  ...MY_RECIPES,
  steps: ['Create', 'Save recipe'],
});
auditScreen('recipe-form', {
  ...MY_RECIPES,
  steps: [OWN_RECIPE, 'Recipe menu', 'Edit recipe'],
});
auditScreen('recipe-form-saved', {
  ...MY_RECIPES,
  steps: [
    OWN_RECIPE,
    'Recipe menu',
    NETWORK_FAULT,
    'Edit recipe',
    'Save recipe',
  ],
});
auditScreen('recipe-excluded', {
  ...CATALOGUE_RECIPE,
  account: 'allergic',
  steps: ['Servings: more'],
});
auditScreen('recipe-form-excluded', {
  ...MY_RECIPES,
  account: 'allergic',
  steps: ['Create', fillField('Ingredients', '2 tbsp tahini\n1 onion')],
  expectedText: 'which you exclude',
});
