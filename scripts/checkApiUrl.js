const HTTPS_URL = /^https:\/\/\S*[^\s/]$/;

/**
 * A Babel plugin for the release entry point. Phones block plain HTTP, so a
 * bundle with another address would only ever say "You're offline".
 */
module.exports = () => ({
  visitor: {
    VariableDeclarator({ node }) {
      if (node.id.name === 'apiUrl' && !HTTPS_URL.test(node.init.value)) {
        throw new Error(
          `API_URL must start with https:// and have no trailing slash, but is ${node.init.value}`,
        );
      }
    },
  },
});
