import fc from 'fast-check';
import { createTestServices } from '../../../test/createTestServices';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { quotaArbitrary, stepsArbitrary } from '../../../test/store/arbitraries';
import { assertInvariants, getDaysByDate } from '../../../test/store/invariants';
import { interceptWrites } from '../../../test/store/storageFaults';
import { launchFreshApp, PROFILE, relaunchApp } from '../../../test/store/testApp';
import { addDays } from '../../domain/localDate';
import { getIsoTimestamp, getToday } from '../../services/Clock';

jest.useFakeTimers();

const OPERATIONS = {
  pollSteps(app, { steps }) {
    app.stepSource.setSteps({ [getToday(app.clock)]: steps });
    return app.actions.pollTodaySteps();
  },
  openNextDay(app, { steps }) {
    const today = getToday(app.clock);
    app.stepSource.setSteps({ [today]: steps, [addDays(today, 1)]: steps % 2000 });
    return app.openOnDate(addDays(today, 1));
  },
  openPreviousDay: app => app.openOnDate(addDays(getToday(app.clock), -1)),
  refreshInBackground(app, { dayCount }) {
    app.advanceDays(dayCount);
    return app.actions.runBackgroundRefresh();
  },
  togglePermission(app) {
    app.stepSource.setPermissionStatus(
      app.getSettings().stepSource === 'sensor' ? 'denied' : 'granted',
    );
    return app.actions.enterForeground();
  },
  saveEntry: (app, { dayCount, steps }) =>
    app.actions.saveManualEntry(addDays(getToday(app.clock), -dayCount), steps),
  saveQuota: (app, { quota }) => app.actions.saveQuota(quota),
  watchAd: app => app.watchLoadedAd(),
};

const operationArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS)),
  steps: stepsArbitrary,
  quota: quotaArbitrary,
  dayCount: fc.nat(3),
});

function captureState(app) {
  const dataStatus = app.getDataStatus();
  return dataStatus === 'ready'
    ? { dataStatus, days: getDaysByDate(app), balance: app.getBalance() }
    : { dataStatus, days: {}, balance: 0 };
}

/** The new process has a sensor without data, so no reading can conceal a lost count. */
function launchFromSnapshot(snapshot, clock) {
  const services = createTestServices({ time: getIsoTimestamp(clock) });
  return relaunchApp({ services: { ...services, storage: createMemoryStorage(snapshot) } });
}

/** Runs `operation`, then relaunches from the storage as it was after each of its writes. */
async function assertRecoveryAfterEachWrite(app, operation) {
  const before = captureState(app);
  const snapshots = [];
  const restoreStorage = interceptWrites(app.storage, () =>
    snapshots.push([...app.storage.values]),
  );
  await operation();
  restoreStorage();
  const after = captureState(app);

  for (const snapshot of [...snapshots.slice(1), [...app.storage.values]]) {
    const relaunchedApp = await launchFromSnapshot(snapshot, app.clock);
    const { dataStatus, days, balance } = captureState(relaunchedApp);
    expect([before.dataStatus, after.dataStatus]).toContain(dataStatus);
    expect([before.balance, after.balance]).toContain(balance);
    if (dataStatus === 'ready') {
      const datesWithLostSteps = Object.keys({ ...before.days, ...after.days }).filter(date =>
        [before, after].every(state => (state.days[date]?.steps ?? 0) !== days[date]?.steps),
      );
      expect(datesWithLostSteps).toEqual([]);
      assertInvariants(relaunchedApp);
    }
  }
}

test('a process kill after any write loses no steps and charges no day twice', async () => {
  const operationsArbitrary = fc.array(operationArbitrary, { minLength: 80, maxLength: 80 });
  const property = fc.asyncProperty(
    fc.tuple(operationsArbitrary, operationsArbitrary),
    async installations => {
      const app = await launchFreshApp();
      for (const operations of installations) {
        await assertRecoveryAfterEachWrite(app, () => app.actions.completeOnboarding(PROFILE));
        for (const operation of operations) {
          await assertRecoveryAfterEachWrite(app, () => OPERATIONS[operation.name](app, operation));
        }
        await assertRecoveryAfterEachWrite(app, app.actions.eraseAllData);
        expect(app.copyStorage()).toEqual({});
      }
    },
  );

  await fc.assert(property, { seed: 4, numRuns: 6, endOnFailure: true });
});
