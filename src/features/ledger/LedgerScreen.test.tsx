import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import sum from 'lodash/sum';
import { TODAY, YESTERDAY } from '../../../test/createTestServices';
import {
  createOnboardedServices,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

const LEDGER_BUTTON = /^Reverse steps:/;

async function openLedger(seed) {
  await renderApp(createOnboardedServices(seed));
  await pressButton(LEDGER_BUTTON);
}

function getRowLabels() {
  return screen.queryAllByTestId('ledger-row').map(row => row.props['aria-label']);
}

function parseNumber(text) {
  return Number(text.replaceAll(',', ''));
}

function parseRowAmount(label) {
  const [, amount, verb] = /([\d,]+) (added|won back|cleared)/.exec(label);
  return verb === 'added' ? parseNumber(amount) : -parseNumber(amount);
}

test('explains an empty ledger', async () => {
  await openLedger();

  expect(screen.getByText('Nothing to carry')).toBeOnTheScreen();
});

test('opens from History', async () => {
  await renderApp(createOnboardedServices({ pastDays: [4000] }));
  await openTab('History');

  await pressButton(LEDGER_BUTTON);

  expect(screen.getByRole('heading', { name: 'Reverse steps' })).toBeOnTheScreen();
});

test('explains each entry, newest first', async () => {
  await openLedger({ pastDays: [null, 4000, 6500], resetDates: [TODAY] });

  expect(getRowLabels()).toEqual([
    'Wed, Mar 10. You watched a video. 7,500 cleared, 0 left.',
    'Tue, Mar 9. 6,500 of 6,000 steps. 500 won back, 7,500 left.',
    'Mon, Mar 8. 4,000 of 6,000 steps. 2,000 added, 8,000 left.',
    'Sun, Mar 7. No steps recorded. 6,000 added, 6,000 left.',
  ]);
});

test('groups the entries by month', async () => {
  await openLedger({ pastDays: [4000, ...Array(7).fill(6000), 4000, 4000] });

  const headings = screen.getAllByRole('heading', { name: /2027/ });

  expect(headings.map(heading => heading.props.children)).toEqual(['March 2027', 'February 2027']);
});

test('mounts ten rows of a ten-year ledger at first', async () => {
  await openLedger({ pastDays: Array(3650).fill(5000) });

  expect(getRowLabels()).toHaveLength(10);
});

test.each([
  ['+500', 'Back to zero in 25 days'],
  ['+2,000', 'Back to zero in 7 days'],
])('plans a debt of 12,480 at %s a day', async (pace, expectedPlan) => {
  await openLedger({ pastDays: [null, null, 5520] });

  await pressControl('radio', pace);

  expect(screen.getByText(expectedPlan)).toBeOnTheScreen();
});

test('aims at the next lighter stage when zero is over 90 days away', async () => {
  await openLedger({ pastDays: Array(10).fill(null) });

  await pressControl('radio', '+500');

  expect(screen.getByText('One parcel lighter in 21 days')).toBeOnTheScreen();
});

test('the rows add up to the figure on Home for any history', async () => {
  const seedArbitrary = fc.record({
    pastDays: fc.array(fc.option(fc.integer({ min: 0, max: 14_000 })), {
      minLength: 1,
      maxLength: 8,
    }),
    resetDates: fc.subarray([YESTERDAY, TODAY]),
  });

  await fc.assert(
    fc.asyncProperty(seedArbitrary, async seed => {
      await renderApp(createOnboardedServices(seed));
      const homeBalance = parseNumber(screen.getByTestId('debt-balance').props.children);
      await pressButton(LEDGER_BUTTON);
      const rowAmounts = getRowLabels().map(parseRowAmount);
      screen.unmount();

      expect(sum([0, ...rowAmounts])).toBe(homeBalance);
    }),
    { seed: 20270310, numRuns: 20 },
  );
});
