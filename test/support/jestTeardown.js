module.exports = () => global.dropTemplateDatabase();
