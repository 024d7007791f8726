import {
  auditScreen,
  createEmptyListHandler,
  fillField,
  NETWORK_FAULT,
} from './support/auditScreen';

const searchFor = query => fillField('Search recipes or ingredients', query);

auditScreen('onboarding-diet', { isFreshInstall: true });
auditScreen('onboarding-exclusions', {
  isFreshInstall: true,
  steps: ['Continue', fillField('Add an ingredient', 'pea')],
});
auditScreen('onboarding-exclusions-offline', {
  isFreshInstall: true,
  handleApiRoute: route => route.abort(),
  expectedText: 'Connect once to download the list of ingredients.',
  steps: ['Continue', fillField('Add an ingredient', 'pea')],
});
auditScreen('onboarding-household', {
  isFreshInstall: true,
  steps: ['Continue', 'Continue'],
});

auditScreen('discover', { account: 'member', steps: [NETWORK_FAULT] });
auditScreen('discover-empty', {
  handleApiRoute: createEmptyListHandler('/recipes'),
  expectedText: 'No recipes match',
});
auditScreen('search', { steps: [NETWORK_FAULT, searchFor('with')] });
auditScreen('search-empty', { steps: [searchFor('chicken')] });
auditScreen('filters', { account: 'allergic', steps: ['Filters'] });
auditScreen('filters-invalid', {
  steps: [
    'Filters',
    fillField('Calories, kcal: Min', '600'),
    fillField('Calories, kcal: Max', '400'),
    fillField('Fat, g: Max', '20'),
  ],
});
auditScreen('results', {
  account: 'allergic',
  steps: [
    phone => phone.findButton('No onion').waitFor(),
    phone => phone.findByRole('region', 'New').waitFor(),
    NETWORK_FAULT,
    'See all: Under 30 min',
  ],
});
auditScreen('results-empty', {
  steps: [
    'See all: Under 30 min',
    'Filters',
    fillField('Protein, g: Min', '200'),
    /^Apply/,
  ],
});

auditScreen('articles', { steps: [NETWORK_FAULT, 'Articles'] });
auditScreen('articles-empty', {
  path: '/articles',
  handleApiRoute: createEmptyListHandler('/articles'),
  expectedText: 'No articles yet',
});
auditScreen('article', { path: '/articles/iron', steps: [NETWORK_FAULT] });
auditScreen('article-missing', { path: '/articles/missing' });
auditScreen('search-loosened', {
  steps: [searchFor('chicken'), /^Show every diet/],
});
auditScreen('filters-reset', { steps: ['Filters', 'Reset'] });
auditScreen('discover-every-diet', {
  steps: ['Filters', 'Reset', /^Apply/, 'Back'],
});
