import { createChartGeometry, createQuotaPath } from './chartGeometry';

test("the quota line steps to each day's own quota and skips untracked days", () => {
  const days = [
    { record: null },
    { record: { steps: 0, quota: 4000 } },
    { record: { steps: 0, quota: 8000 } },
  ];

  const path = createQuotaPath(days, createChartGeometry(days, 300));

  expect(path).toBe('M100 79h100L200 14h100');
});

test('the scale fits a bar that is taller than the quota', () => {
  const { getY } = createChartGeometry([{ record: { steps: 100_000, quota: 6000 } }], 300);

  expect(getY(100_000)).toBe(14);
});
