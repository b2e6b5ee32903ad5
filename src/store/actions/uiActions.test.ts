import { TODAY } from '../../../test/createTestServices';
import { buildScript, launchApp, relaunchApp } from '../../../test/store/testApp';

jest.useFakeTimers();

describe('celebration', () => {
  async function launchAndCelebrate() {
    const app = await launchApp({ pastDays: [6000, 6000], todaySteps: 6000 });
    app.actions.recordCelebration(app.getDueMilestone());
    return app;
  }

  test('is not due again after a relaunch', async () => {
    const app = await relaunchApp(await launchAndCelebrate());

    expect(app.getDueMilestone()).toBeNull();
  });

  test('is not due again when the quota is met a second time that day', async () => {
    const app = await launchAndCelebrate();

    await app.actions.saveQuota(8000);
    await app.refreshWithReadings({ '2027-03-09': 6100, [TODAY]: 8000 });

    expect([app.getStreak(), app.getDueMilestone()]).toEqual([3, null]);
  });

  test('is due again for a rebuilt streak', async () => {
    const app = await launchAndCelebrate();
    app.stepSource.setSteps(buildScript('2027-03-12', '2027-03-14', 6000));

    await app.openOnDate('2027-03-14');

    expect(app.getDueMilestone()).toEqual({ tier: 'bronze', dayCount: 3 });
  });
});

describe('mascot line', () => {
  function getLine(app) {
    return app.uiStore.getState().uiState.mascotLine;
  }

  test.each(['enterForeground', 'changeMascotLine'])('%s stores a new line', async action => {
    const app = await launchApp();
    const previousLine = getLine(app);

    await app.actions[action]();

    expect(getLine(app)).not.toEqual(previousLine);
    expect(JSON.parse(app.storage.getString('uiState')).data.mascotLine).toEqual(getLine(app));
  });

  test('stays when a refresh keeps the stage', async () => {
    const app = await launchApp();
    const previousLine = getLine(app);

    await app.refreshWithReadings({ [TODAY]: 5999 });

    expect(getLine(app)).toBe(previousLine);
  });

  test('follows a stage change', async () => {
    const app = await launchApp();

    await app.refreshWithReadings({ [TODAY]: 6000 });

    expect(getLine(app).mood).toBe('celebrating');
  });
});

describe('absence summary', () => {
  test.each([
    ['2027-03-12', undefined],
    ['2027-03-13', 3],
  ])('from 03-10 to %s covers %s days', async (date, expected) => {
    const app = await launchApp();

    await app.openOnDate(date);

    expect(app.getAbsence()?.dayCount).toBe(expected);
  });

  test('appears once', async () => {
    const app = await launchApp({ today: '2027-03-05' });

    app.actions.markAbsenceSeen();
    await app.actions.enterForeground();

    expect(app.getAbsence()).toBeNull();
    expect((await relaunchApp(app)).getAbsence()).toBeNull();
  });

  test('is withdrawn when a clock that was set ahead is corrected', async () => {
    const app = await launchApp();
    await app.openOnDate('2027-04-10');

    await app.openOnDate(TODAY);

    expect(app.getAbsence()).toBeNull();
  });

  test('waits for a failed read', async () => {
    const app = await launchApp();
    app.stepSource.setSteps({ '2027-03-14': 'error' });
    await app.openOnDate('2027-03-15');
    expect(app.getAbsence()).toBeNull();

    await app.refreshWithReadings({ '2027-03-14': 7000 });

    expect(app.getAbsence()).toMatchObject({ dayCount: 5, metDayCount: 1 });
  });

  test('does not appear for a user who opened the app while a read kept failing', async () => {
    const app = await launchApp();
    app.stepSource.setSteps({ [TODAY]: 'error' });
    await app.openOnDate('2027-03-12');
    await app.openOnDate('2027-03-14');

    await app.refreshWithReadings({ [TODAY]: 7000 });

    expect(app.getAbsence()).toBeNull();
  });
});
