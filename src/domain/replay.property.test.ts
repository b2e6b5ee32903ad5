import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { TODAY } from '../../test/createTestServices';
import { buildStepData } from '../../test/seedStorage';
import { quotaArbitrary, stepsArbitrary } from '../../test/store/arbitraries';
import { listDates } from './localDate';

const RUN_OPTIONS = { seed: 1, numRuns: 300 };

const historyArbitrary = fc
  .record({
    pastDays: fc.array(fc.record({ steps: stepsArbitrary, quota: quotaArbitrary }), {
      maxLength: 60,
      size: 'max',
    }),
    resetDates: fc.subarray(listDates('2027-01-09', '2027-03-13'), { maxLength: 4 }),
  })
  .map(seed => buildStepData({ today: TODAY, ...seed }).history);

test('the debt is never negative', () => {
  const property = fc.property(historyArbitrary, ({ debtEntries, debtLedger }) => {
    expect(debtLedger.balance).toBeGreaterThanOrEqual(0);
    expect(debtEntries.filter(entry => entry.balanceAfter < 0)).toEqual([]);
  });

  fc.assert(property, RUN_OPTIONS);
});

test('the entries sum to the balance', () => {
  const property = fc.property(historyArbitrary, ({ debtEntries, debtLedger }) => {
    expect(sumBy(debtEntries, 'amount')).toBe(debtLedger.balance);
  });

  fc.assert(property, RUN_OPTIONS);
});
