import { z } from 'zod/v3';

export const MIN_QUOTA = 1000;
export const MAX_QUOTA = 50_000;
export const QUOTA_INCREMENT = 100;

/** The message of each issue that these schemas report. The app translates it. */
export type NumberError =
  | 'quotaOutOfRange'
  | 'quotaIncrement'
  | 'weightOutOfRange'
  | 'weightPrecision'
  | 'weightFormat'
  | 'stepsOutOfRange'
  | 'stepsRequired'
  | 'integerRequired'
  | 'digitsRequired';

type ParseResult = number | NumberError;

/** The code point of the digit zero in the Arabic, Persian, Devanagari, Bengali, Thai and full-width sets. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0xff10];

const ASCII_PUNCTUATION: Record<string, string> = {
  '，': ',',
  '٬': ',',
  '،': ',',
  '．': '.',
  '٫': '.',
  '’': "'",
  '−': '-',
};

/** Matches Western grouping (100,000) and Indian grouping (1,00,000). */
const GROUPED_INTEGER_PATTERN = /^-?[1-9]\d{0,2}([,.' ])(\d{2,3}\1)*\d{3}$/;
/** A negative number matches, so that it gets the range error. Negative zero does not. */
const INTEGER_PATTERN = /^(\d+|-0*[1-9]\d*)$/;
const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

function toAsciiCharacter(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(start => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? (ASCII_PUNCTUATION[character] ?? character) : `${codePoint - zero}`;
}

function normalizeText(text: string): string {
  return Array.from(text.trim().replace(/\s+/g, ' '), toAsciiCharacter).join('');
}

function parseInteger(text: string): ParseResult {
  if (INTEGER_PATTERN.test(text) || GROUPED_INTEGER_PATTERN.test(text)) {
    return Number(text.replace(/[,.' ]/g, ''));
  }
  return DECIMAL_PATTERN.test(text) ? 'integerRequired' : 'digitsRequired';
}

function parseWeight(text: string): ParseResult {
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : 'weightFormat';
}

function createRangeSchema(min: number, max: number, error: NumberError): z.ZodNumber {
  return z.number().min(min, error).max(max, error);
}

function createTextSchema(
  parseText: (text: string) => ParseResult,
  emptyError: NumberError,
  valueSchema: z.ZodType<number>,
): z.ZodType<number, z.ZodTypeDef, string> {
  return z
    .string()
    .transform((text, context) => {
      const normalizedText = normalizeText(text);
      const result = normalizedText === '' ? emptyError : parseText(normalizedText);
      if (typeof result === 'number') {
        return result;
      }
      context.addIssue({ code: 'custom', message: result });
      return z.NEVER;
    })
    .pipe(valueSchema);
}

export const quotaSchema = createRangeSchema(MIN_QUOTA, MAX_QUOTA, 'quotaOutOfRange').multipleOf(
  QUOTA_INCREMENT,
  'quotaIncrement' satisfies NumberError,
);
export const weightSchema = createRangeSchema(20, 300, 'weightOutOfRange').multipleOf(
  0.1,
  'weightPrecision' satisfies NumberError,
);
export const stepsSchema = createRangeSchema(0, 100_000, 'stepsOutOfRange').int(
  'integerRequired' satisfies NumberError,
);

export const quotaTextSchema = createTextSchema(parseInteger, 'quotaOutOfRange', quotaSchema);
export const weightTextSchema = createTextSchema(parseWeight, 'weightOutOfRange', weightSchema);
export const stepsTextSchema = createTextSchema(parseInteger, 'stepsRequired', stepsSchema);
