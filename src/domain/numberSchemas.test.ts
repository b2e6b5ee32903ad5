import range from 'lodash/range';
import { en } from '../i18n/en';
import { quotaTextSchema, stepsTextSchema, weightTextSchema } from './numberSchemas';

const SPELLINGS_OF_6000 = [
  '6000',
  ' 6000 ',
  '6,000',
  '6.000',
  '6 000',
  '6\u202f000',
  '６０００',
  '٦٠٠٠',
];

function getFirstError(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

describe('quota', () => {
  test.each(SPELLINGS_OF_6000)('reads "%s" as 6,000', text => {
    expect(quotaTextSchema.parse(text)).toBe(6000);
  });

  test.each([
    ['1000', 1000],
    ['1100', 1100],
    ['50,000', 50_000],
  ])('accepts "%s"', (text, expected) => {
    expect(quotaTextSchema.parse(text)).toBe(expected);
  });

  test.each(['800', '850', '', '900', '999', '50001', '50100', '-6000'])(
    'names the range for "%s"',
    text => {
      expect(en.numberError[getFirstError(quotaTextSchema, text)]).toBe(
        'Quota must be 1,000–50,000',
      );
    },
  );

  test('names the increment for 6050', () => {
    expect(getFirstError(quotaTextSchema, '6050')).toBe('quotaIncrement');
  });
});

describe('weight', () => {
  test.each(['72.5', '72,5', '٧٢٫٥'])('reads "%s" as 72.5', text => {
    expect(weightTextSchema.parse(text)).toBe(72.5);
  });

  test('accepts every tenth from 20.0 to 300.0', () => {
    const texts = range(200, 3001).map(tenths => (tenths / 10).toFixed(1));

    expect(texts.filter(text => !weightTextSchema.safeParse(text).success)).toEqual([]);
  });

  test.each([
    ['19.9', 'weightOutOfRange'],
    ['300.1', 'weightOutOfRange'],
    ['', 'weightOutOfRange'],
    ['60.25', 'weightPrecision'],
    ['60 kg', 'weightFormat'],
  ])('rejects "%s" with %s', (text, expected) => {
    expect(getFirstError(weightTextSchema, text)).toBe(expected);
  });
});

describe('steps', () => {
  test.each(SPELLINGS_OF_6000)('reads "%s" as 6,000', text => {
    expect(stepsTextSchema.parse(text)).toBe(6000);
  });

  test.each([
    ['0', 0],
    ['100,000', 100_000],
    ['1,00,000', 100_000],
  ])('accepts "%s"', (text, expected) => {
    expect(stepsTextSchema.parse(text)).toBe(expected);
  });

  test.each([
    ['', 'stepsRequired'],
    ['7.5', 'integerRequired'],
    ['60,00', 'integerRequired'],
    ['1e3', 'digitsRequired'],
    ['0x10', 'digitsRequired'],
    ['-1', 'stepsOutOfRange'],
    ['100001', 'stepsOutOfRange'],
  ])('rejects "%s" with %s', (text, expected) => {
    expect(getFirstError(stepsTextSchema, text)).toBe(expected);
  });
});

test('rejects negative zero as a step count', () => {
  expect(stepsTextSchema.safeParse('-0').success).toBe(false);
});
