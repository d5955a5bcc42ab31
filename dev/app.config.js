const { version } = require('../package.json');

module.exports = {
  name: 'Workline',
  slug: 'workline-dev',
  version,
  platforms: ['web'],
  web: { output: 'single', favicon: '../assets/images/icon.png' },
};
