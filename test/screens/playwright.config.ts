import baseConfig from '../../playwright.config';

const SMALL_PHONE = { width: 320, height: 568 };

export default {
  ...baseConfig,
  testDir: '.',
  outputDir: '../../test-results',
  globalSetup: '../browser/support/globalSetup.ts',
  projects: [
    { name: '320', use: { display: { viewport: SMALL_PHONE } } },
    {
      name: '430-dark',
      use: {
        display: { viewport: { width: 430, height: 932 }, colorScheme: 'dark' },
      },
    },
    {
      name: '320-large-text',
      use: { display: { viewport: SMALL_PHONE, fontScale: 2 } },
    },
  ],
};
