import { assertReleaseEnvironment } from './releaseEnvironment';

const ANDROID_RELEASE = { dev: false, platform: 'android' };
const FEEDBACK_URL = 'https://example.com/feedback';

test.each(['android', 'ios'])('rejects an %s release without FEEDBACK_URL', platform => {
  expect(() => assertReleaseEnvironment({ dev: false, platform }, {})).toThrow(
    'FEEDBACK_URL must be an HTTPS URL in a release build, received ""',
  );
});

test.each(['http://example.com', 'example.com', 'https://example.com:port', 'https://a.com/b '])(
  'rejects FEEDBACK_URL "%s"',
  url => {
    expect(() => assertReleaseEnvironment(ANDROID_RELEASE, { FEEDBACK_URL: url })).toThrow(
      'FEEDBACK_URL must be an HTTPS URL',
    );
  },
);

test('rejects an HTTP AD_VIDEO_URL', () => {
  const environment = { FEEDBACK_URL, AD_VIDEO_URL: 'http://example.com/ad.mp4' };

  expect(() => assertReleaseEnvironment(ANDROID_RELEASE, environment)).toThrow(
    'AD_VIDEO_URL must be an HTTPS URL in a release build, received "http://example.com/ad.mp4"',
  );
});

test.each([undefined, '', 'https://example.com/ad.mp4'])('accepts AD_VIDEO_URL %p', url => {
  const environment = { FEEDBACK_URL, AD_VIDEO_URL: url };

  expect(() => assertReleaseEnvironment(ANDROID_RELEASE, environment)).not.toThrow();
});

test('requires no variable for a development bundle', () => {
  expect(() => assertReleaseEnvironment({ dev: true, platform: 'ios' }, {})).not.toThrow();
});

test('requires no variable for a web bundle', () => {
  expect(() => assertReleaseEnvironment({ dev: false, platform: 'web' }, {})).not.toThrow();
});
