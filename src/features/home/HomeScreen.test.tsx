import { fireEvent, screen } from '@testing-library/react-native';
import { TODAY, YESTERDAY } from '../../../test/createTestServices';
import {
  advanceTime,
  createOnboardedServices,
  openTab,
  pressButton,
  pullToRefresh,
  renderApp,
  setAppState,
  simulateForeground,
} from '../../../test/renderApp';
import { en } from '../../i18n/en';

function getMascotLine() {
  return screen.getByTestId('speech-bubble').props.children;
}

describe("today's figures", () => {
  test('show the pending steps and the minutes to go', async () => {
    await renderApp(createOnboardedServices({ todaySteps: 3840 }));

    expect(screen.getByText('Pending today: −2,160')).toBeOnTheScreen();
    expect(screen.getByText('about 22 min')).toBeOnTheScreen();
  });

  test('show the surplus in the ring', async () => {
    await renderApp(createOnboardedServices({ todaySteps: 7420 }));

    expect(screen.getByRole('progressbar')).toHaveTextContent(/\+1,420/);
  });

  test('preview the walkback without lowering the debt', async () => {
    await renderApp(createOnboardedServices({ pastDays: [4000], todaySteps: 9000 }));

    expect(screen.getByText('Winning back 2,000 tonight')).toBeOnTheScreen();
    expect(screen.getByTestId('debt-balance')).toHaveTextContent('2,000');
  });

  test("describe a week mark against that day's own quota", async () => {
    await renderApp(createOnboardedServices({ pastDays: [{ steps: 5000, quota: 4000 }] }));

    expect(
      screen.getByLabelText('Tuesday, Mar 9: 5,000 of 4,000 steps. Quota met.'),
    ).toBeOnTheScreen();
  });
});

describe('the step count', () => {
  test('rises while Home is open', async () => {
    const services = createOnboardedServices({ todaySteps: 100 });
    await renderApp(services);

    services.stepSource.setSteps({ [TODAY]: 250 });
    await advanceTime(1000);

    expect(screen.getByTestId('today-steps')).toHaveTextContent('250');
  });

  test.each([
    ['behind another tab', () => openTab('Settings')],
    ['in the background', services => setAppState(services, 'background')],
  ])('is not polled %s', async (_condition, hideHome) => {
    const services = createOnboardedServices();
    const getTodaySteps = jest.spyOn(services.stepSource, 'getTodaySteps');
    await renderApp(services);

    await hideHome(services);
    await advanceTime(3000);

    expect(getTodaySteps).not.toHaveBeenCalled();
  });

  test('is read at once on return from another tab', async () => {
    const services = createOnboardedServices();
    await renderApp(services);
    await openTab('Settings');
    services.stepSource.setSteps({ [TODAY]: 250 });
    await advanceTime(3000);

    await openTab('Home');

    expect(screen.getByTestId('today-steps')).toHaveTextContent('250');
  });

  test('of a past day is read again on pull to refresh', async () => {
    const services = createOnboardedServices({ pastDays: [5000] });
    await renderApp(services);

    services.stepSource.setSteps({ [YESTERDAY]: 6500 });
    await pullToRefresh();

    expect(screen.getByTestId('debt-balance')).toHaveTextContent('0');
  });

  test('is finalized at midnight with no user action', async () => {
    const services = createOnboardedServices({ todaySteps: 4000 });
    services.clock.setTime(`${TODAY}T23:59:59+01:00`);
    await renderApp(services);

    await advanceTime(2000);

    expect(screen.getByTestId('debt-balance')).toHaveTextContent('2,000');
    expect(screen.getByTestId('today-steps')).toHaveTextContent('0');
  });
});

describe('the notice', () => {
  test('reports a failed read, and the day is not charged', async () => {
    const services = createOnboardedServices({ today: YESTERDAY });
    services.stepSource.setSteps({ [YESTERDAY]: 'error' });

    await renderApp(services);

    expect(screen.getByText(/Couldn't read your steps/)).toBeOnTheScreen();
    expect(screen.getByTestId('debt-balance')).toHaveTextContent('0');
  });

  test('disappears when "Try again" succeeds', async () => {
    const services = createOnboardedServices({ today: YESTERDAY });
    services.stepSource.setSteps({ [YESTERDAY]: 'error' });
    await renderApp(services);

    services.stepSource.setSteps({ [YESTERDAY]: 7000 });
    await pressButton('Try again');

    expect(screen.queryByText(/Couldn't read your steps/)).toBeNull();
  });

  test('offers manual entry on the day that recording started', async () => {
    const services = createOnboardedServices();
    services.stepSource.setRecordingStartDate(TODAY);
    await renderApp(services);
    expect(screen.getByText(/began counting today/)).toBeOnTheScreen();

    await pressButton('Enter steps');

    expect(screen.getByTestId(`date-option-${TODAY}`)).toBeEnabled();
  });

  test('says that an entry on that day does not grow', async () => {
    const services = createOnboardedServices({
      todaySteps: 4000,
      settings: { stepSource: 'manual' },
    });
    services.stepSource.setRecordingStartDate(TODAY);

    await renderApp(services);

    expect(screen.getByText(/aren't added to your entry/)).toBeOnTheScreen();
  });

  test('explains a date before onboarding', async () => {
    const services = createOnboardedServices();
    services.clock.setTime('2027-03-08T12:00:00+01:00');

    await renderApp(services);

    expect(screen.getByText(/Counting resumes on Mar 10, 2027/)).toBeOnTheScreen();
  });
});

describe('the mascot', () => {
  test('says a new line when tapped', async () => {
    await renderApp(createOnboardedServices());
    const previousLine = getMascotLine();

    fireEvent.press(screen.getByRole('button', { name: /^Tuck the tortoise/ }));

    expect(getMascotLine()).not.toBe(previousLine);
  });

  test('says a new line on foreground', async () => {
    const services = createOnboardedServices();
    await renderApp(services);
    const previousLine = getMascotLine();

    await simulateForeground(services);

    expect(getMascotLine()).not.toBe(previousLine);
  });

  test('keeps its line while the count rises', async () => {
    const services = createOnboardedServices();
    await renderApp(services);
    const previousLine = getMascotLine();

    services.stepSource.setSteps({ [TODAY]: 250 });
    await advanceTime(1000);

    expect(getMascotLine()).toBe(previousLine);
  });

  test('celebrates when the quota is met with debt left', async () => {
    const services = createOnboardedServices({ pastDays: [null, null] });
    await renderApp(services);

    services.stepSource.setSteps({ [TODAY]: 6000 });
    await advanceTime(1000);

    expect(screen.getByTestId('mascot-celebrating')).toBeOnTheScreen();
    expect(en.mascot.lines.celebrating).toContain(getMascotLine());
  });
});

describe('the streak', () => {
  test.each([
    [6, 'bronze'],
    [7, 'silver'],
    [14, 'gold'],
    [30, 'rainbow'],
  ])('of %i days shows the %s badge', async (dayCount, tier) => {
    await renderApp(createOnboardedServices({ pastDays: Array(dayCount).fill(7000) }));

    expect(
      screen.getByLabelText(`${dayCount} days in a row. You hold the ${tier} badge.`),
    ).toBeOnTheScreen();
  });

  test('of 2 days shows progress in place of a badge', async () => {
    await renderApp(createOnboardedServices({ pastDays: [7000, 7000] }));

    expect(screen.queryByTestId('streak-badge')).toBeNull();
    expect(screen.getByText('1 more day to the bronze badge')).toBeOnTheScreen();
  });
});
