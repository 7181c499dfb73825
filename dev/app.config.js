const createAppConfig = require('../app.config');

const { slug, version, orientation, userInterfaceStyle } = createAppConfig();

module.exports = {
  name: 'Rosella',
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { lang: 'en-AU' },
};
