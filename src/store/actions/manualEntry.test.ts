import { TODAY, YESTERDAY } from '../../../test/createTestServices';
import { launchApp, launchManualApp } from '../../../test/store/testApp';

jest.useFakeTimers();

describe('a corrected past day', () => {
  test('Monday corrected from 0 to 9,000 turns 14,000 into 8,000', async () => {
    const app = await launchManualApp({ pastDays: [0, 0], todaySteps: 4000 });
    await app.openOnDate('2027-03-11');
    expect(app.getBalance()).toBe(14_000);

    await app.actions.saveManualEntry('2027-03-08', 9000);

    expect(app.getBalance()).toBe(8000);
  });

  test('a correction before a reset changes the reset and not the debt', async () => {
    const app = await launchManualApp({ pastDays: [0, 0], todaySteps: 4000 });
    await app.watchLoadedAd();
    await app.openOnDate('2027-03-11');
    expect(app.getBalance()).toBe(2000);

    await app.actions.saveManualEntry('2027-03-08', 9000);

    expect(app.getBalance()).toBe(2000);
    expect(app.getStepData().history.debtEntries.map(entry => entry.amount)).toEqual([
      6000, -6000, 2000,
    ]);
  });

  test('7,000 for an empty yesterday restores the streak', async () => {
    const app = await launchManualApp({ pastDays: [6000, 6000, 6000, 6000, null] });

    await app.actions.saveManualEntry(YESTERDAY, 7000);

    expect([app.getBalance(), app.getStreak()]).toEqual([0, 5]);
  });
});

describe('editable dates', () => {
  test.each([TODAY, '2027-03-04'])('a lower entry replaces the count of %s', async date => {
    const app = await launchManualApp({ pastDays: Array(8).fill(null) });
    await app.actions.saveManualEntry(date, 7000);

    await app.actions.saveManualEntry(date, 0);

    expect(app.getDay(date)).toMatchObject({ steps: 0, source: 'manual' });
  });

  test.each([
    ['seven days ago', Array(8).fill(null), '2027-03-03'],
    ['a date before onboarding', [], YESTERDAY],
    ['a day with a sensor record', [4000], YESTERDAY],
    ['tomorrow', [], '2027-03-11'],
  ])('rejects an entry for %s', async (_name, pastDays, date) => {
    const app = await launchManualApp({ pastDays });
    const storedValues = app.copyStorage();

    expect(await app.actions.saveManualEntry(date, 7000)).toBe(false);

    expect(app.getToast()).toBe('dateNotEditable');
    expect(app.copyStorage()).toEqual(storedValues);
  });

  test('sensor mode offers only past days without a sensor record', async () => {
    const app = await launchApp({ pastDays: [null, null] });

    await app.refreshWithReadings({ '2027-03-08': 0, [YESTERDAY]: 1 });

    expect(app.listEditableDates()).toEqual(['2027-03-08']);
  });

  test('a day that was last read before it ended stays editable', async () => {
    const app = await launchApp();
    await app.refreshWithReadings({ [TODAY]: 2500 });
    app.stepSource.setSteps({ [TODAY]: null });

    await app.openOnDate('2027-03-11');

    expect(app.listEditableDates()).toEqual([TODAY]);
  });

  test.each([TODAY, '2027-03-11'])(
    'the day on which recording started is editable on %s',
    async date => {
      const app = await launchApp();
      app.stepSource.setRecordingStartDate(TODAY);
      app.stepSource.setSteps({ [TODAY]: 300 });

      await app.openOnDate(date);

      expect(app.listEditableDates()).toEqual([TODAY]);
    },
  );
});

describe('permission changes', () => {
  async function launchWithEntryBeforeGrant() {
    const app = await launchApp();
    await app.refreshWithReadings({ [TODAY]: 2500 });
    app.stepSource.setPermissionStatus('denied');
    await app.actions.saveManualEntry(TODAY, 7000);
    app.stepSource.setPermissionStatus('granted');
    return app;
  }

  test.each(['denied', 'unavailable', 'undetermined'])(
    '%s switches to manual mode and keeps the count',
    async status => {
      const app = await launchApp({ todaySteps: 2500 });
      app.stepSource.setPermissionStatus(status);

      await app.actions.enterForeground();

      expect([app.getSettings().stepSource, app.getDay(TODAY).steps]).toEqual(['manual', 2500]);
    },
  );

  test('a lower reading of a covered day replaces the entry, with a toast', async () => {
    const app = await launchWithEntryBeforeGrant();
    expect(app.getDay(TODAY).steps).toBe(7000);

    await app.refreshWithReadings({ [TODAY]: 4200 });

    expect(app.getDay(TODAY)).toMatchObject({ steps: 4200, source: 'sensor' });
    expect(app.getToast()).toBe('entryReplaced');
  });

  test.each([null, 0, -1, 200_001])('a reading of %s keeps the entry', async reading => {
    const app = await launchWithEntryBeforeGrant();

    await app.refreshWithReadings({ [TODAY]: reading });

    expect(app.getDay(TODAY)).toMatchObject({ steps: 7000, source: 'manual' });
  });

  test.each([
    [300, 7000],
    [7001, 7001],
  ])('after recording restarted today, a reading of %i leaves %i', async (reading, expected) => {
    const app = await launchWithEntryBeforeGrant();
    app.stepSource.setRecordingStartDate(TODAY);

    await app.refreshWithReadings({ [TODAY]: reading });

    expect(app.getDay(TODAY).steps).toBe(expected);
  });
});
