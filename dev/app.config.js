const { name, slug, version, experiments } = require('../app.config');

module.exports = {
  name,
  slug,
  version,
  experiments,
  platforms: ['web'],
  web: { favicon: require.resolve('../assets/favicon.png') },
};
