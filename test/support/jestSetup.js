// Jest does not apply path aliases to its global setup, so tsx loads it.
const tsx = require('tsx/cjs/api');

module.exports = async () => {
  const template = tsx.require('./templateDatabase.ts', __filename);
  await template.createTemplateDatabase();
  global.dropTemplateDatabase = template.dropTemplateDatabase;
};
