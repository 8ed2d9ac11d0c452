const { existsSync } = require('node:fs');
const { resolve } = require('node:path');

const present = (file) => (existsSync(resolve(module.path, '..', file)) ? file : undefined);

/** Firebase's file for each platform that has one. Its plugins and pods fail a build without it. */
module.exports = {
  android: present('./google-services.json'),
  ios: present('./GoogleService-Info.plist'),
};
