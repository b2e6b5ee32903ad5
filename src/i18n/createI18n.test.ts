import { createI18n } from './createI18n';

const { PluralRules } = Intl;

afterEach(() => {
  Intl.PluralRules = PluralRules;
});

test.each([
  [0, '0 days'],
  [1, '1 day'],
  [3650, '3,650 days'],
])('pluralizes %i without Intl.PluralRules, which Hermes lacks', (count, expectedText) => {
  delete Intl.PluralRules;

  expect(createI18n().t('common.dayCount', { count })).toBe(expectedText);
});
