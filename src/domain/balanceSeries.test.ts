import { TODAY } from '../../test/createTestServices';
import { buildStepData } from '../../test/seedStorage';
import { sampleBalances } from './balanceSeries';

function buildEntries(pastDays, resetDates = []) {
  return buildStepData({ today: TODAY, pastDays, resetDates }).history.debtEntries;
}

test('starts with the balance before the period and holds it over days without entries', () => {
  expect(sampleBalances(buildEntries([4000, 5000, 6000, 6500]), '2027-03-09', 3)).toEqual([
    2000, 3000, 3000, 2500,
  ]);
});

test('uses the last entry of a day that has a reset and a shortfall', () => {
  expect(sampleBalances(buildEntries([1000, 4000], ['2027-03-09']), '2027-03-09', 2)).toEqual([
    0, 5000, 2000,
  ]);
});

test('samples a long period at 91 points that include both ends', () => {
  const balances = sampleBalances(buildEntries(Array(360).fill(5999)), '2027-03-09', 360);

  expect(balances).toHaveLength(91);
  expect([balances[0], balances[1], balances[90]]).toEqual([0, 4, 360]);
});
