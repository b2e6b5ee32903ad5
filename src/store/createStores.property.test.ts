import fc from 'fast-check';
import { createMemoryStorage } from '../../test/memoryStorage';
import { quotaArbitrary, stepsArbitrary } from '../../test/store/arbitraries';
import { assertInvariants, getComparableState, getDaysByDate } from '../../test/store/invariants';
import { createApp, launchApp, relaunchApp } from '../../test/store/testApp';
import { isTodayTracked } from '../domain/dayRecords';
import { addDays } from '../domain/localDate';
import { getToday } from '../services/Clock';
import { loadStoredData } from './actions/dataActions';

jest.useFakeTimers();

const TIME_ZONES = [
  'Europe/Berlin',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'America/Havana',
  'Asia/Kathmandu',
];

function getRecentDate(app, dayCount) {
  return addDays(getToday(app.clock), -dayCount);
}

const DEVICE_CHANGES = {
  advanceDay: app => app.advanceDays(1),
  moveClock: (app, { dayOffset }) => app.advanceDays(dayOffset),
  setTimeZone: (app, { timeZone }) => app.clock.setTimeZone(timeZone),
  setPermission: (app, { status }) => app.stepSource.setPermissionStatus(status),
  restartRecording: app => app.stepSource.setRecordingStartDate(getToday(app.clock)),
  setTodaySteps: (app, { steps }) => app.stepSource.setSteps({ [getToday(app.clock)]: steps }),
  setReading: (app, { dayCount, reading }) =>
    app.stepSource.setSteps({ [getRecentDate(app, dayCount)]: reading }),
};

const ACTIONS = {
  enterForeground: app => app.actions.enterForeground(),
  pollTodaySteps: app => app.actions.pollTodaySteps(),
  runBackgroundRefresh: app => app.actions.runBackgroundRefresh(),
  saveEntry: (app, { dayCount, steps }) =>
    app.actions.saveManualEntry(getRecentDate(app, dayCount), steps),
  saveQuota: (app, { quota }) => app.actions.saveQuota(quota),
  watchAd: app => app.watchLoadedAd(),
};

const eventArbitrary = fc.record({
  deviceChanges: fc.shuffledSubarray(Object.keys(DEVICE_CHANGES), { maxLength: 3 }),
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  dayOffset: fc.integer({ min: -10, max: 10 }),
  dayCount: fc.constantFrom(0, 1, 2, 6, 7),
  timeZone: fc.constantFrom(...TIME_ZONES),
  status: fc.constantFrom('granted', 'granted', 'denied', 'unavailable'),
  reading: fc.oneof(stepsArbitrary, fc.constant('error'), fc.constantFrom(null, -1, 2_147_483_647)),
  steps: stepsArbitrary,
  quota: quotaArbitrary,
});

/** Only an entry, or a reading that replaces an entry, can lower a count. */
function assertDaysPreserved(app, previousDays, action) {
  const days = getDaysByDate(app);
  const today = app.getStepData().todayRecord.date;
  const damagedDays = Object.values(previousDays).filter(previous => {
    const day = days[previous.date];
    const isEntered = action === 'saveEntry' && day.source === 'manual';
    const isEntryReplaced = previous.source === 'manual' && day.source === 'sensor';
    const canQuotaChange = day.date === today || (day.date > today && action === 'saveQuota');
    return (
      (day.steps < previous.steps && !isEntered && !isEntryReplaced) ||
      (day.quota !== previous.quota && !canQuotaChange)
    );
  });
  expect(damagedDays).toEqual([]);
}

/** Loads without a refresh, so no reading can conceal a missing write. */
function assertStorageMatches(app) {
  const loadedApp = createApp({
    ...app.services,
    storage: createMemoryStorage(app.storage.values),
  });
  loadStoredData(loadedApp);
  expect(loadedApp.getSettings()).toEqual(app.getSettings());
  expect(loadedApp.getStepData().history).toEqual(app.getStepData().history);
  if (isTodayTracked(app.getStepData())) {
    expect(loadedApp.getStepData().todayRecord).toEqual(app.getStepData().todayRecord);
  }
}

async function runEvent(app, event) {
  const previousDays = getDaysByDate(app);
  event.deviceChanges.forEach(name => DEVICE_CHANGES[name](app, event));

  await ACTIONS[event.action](app, event);

  expect(app.getToast()).not.toBe('unexpectedError');
  assertInvariants(app);
  assertDaysPreserved(app, previousDays, event.action);
  assertStorageMatches(app);
}

test('the invariants hold through any mix of device changes, actions and relaunches', async () => {
  const sessionsArbitrary = fc.array(fc.array(eventArbitrary, { minLength: 1 }), {
    maxLength: 15,
    size: 'max',
  });
  const property = fc.asyncProperty(sessionsArbitrary, async sessions => {
    let app = await launchApp({ pastDays: [4000, null, 9000] });
    for (const events of sessions) {
      for (const event of events) {
        await runEvent(app, event);
      }
      await app.actions.refreshSteps();
      const expectedState = getComparableState(app);
      app = await relaunchApp(app);
      expect(getComparableState(app)).toEqual(expectedState);
    }
  });

  await fc.assert(property, { seed: 5, numRuns: 40, endOnFailure: true });
});
