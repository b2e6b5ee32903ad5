// CommonJS, because metro.config.js loads this file without a TypeScript loader.
const { URL } = require('node:url');

/**
 * @param {string} name
 * @param {string | undefined} value
 * @returns {void}
 */
function assertHttpsUrl(name, value = '') {
  if (!/^https:\/\/\S+$/.test(value) || !URL.canParse(value)) {
    throw new Error(`${name} must be an HTTPS URL in a release build, received "${value}"`);
  }
}

/**
 * Throws if `environment` is invalid for an Android or iOS release bundle.
 *
 * @param {{ dev: boolean, platform?: string | null }} bundleOptions
 * @param {NodeJS.ProcessEnv} environment
 * @returns {void}
 */
function assertReleaseEnvironment({ dev, platform }, environment) {
  if (dev || (platform !== 'android' && platform !== 'ios')) {
    return;
  }
  assertHttpsUrl('FEEDBACK_URL', environment.FEEDBACK_URL);
  if (environment.AD_VIDEO_URL) {
    assertHttpsUrl('AD_VIDEO_URL', environment.AD_VIDEO_URL);
  }
}

module.exports = { assertReleaseEnvironment };
