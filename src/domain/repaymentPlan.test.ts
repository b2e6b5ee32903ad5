import { planRepayment } from './repaymentPlan';

test.each([
  [0, 500, 0, 0],
  [2000, 1000, 0, 2],
  [2001, 1000, 0, 3],
  [45_000, 500, 0, 90],
  [45_001, 500, 19_999, 51],
  [50_000, 500, 49_999, 1],
  [180_000, 2000, 0, 90],
  [180_001, 2000, 49_999, 66],
])(
  'a debt of %i at +%i a day reaches %i in %i days',
  (balance, surplus, targetBalance, dayCount) => {
    expect(planRepayment(balance, surplus)).toEqual({ targetBalance, dayCount });
  },
);
