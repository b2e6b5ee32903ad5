import fc from 'fast-check';

export const stepsArbitrary = fc.oneof(fc.nat(15_000), fc.constantFrom(0, 5999, 6000, 9000));

export const quotaArbitrary = fc.constantFrom(1000, 4000, 6000, 8000, 12_000);
