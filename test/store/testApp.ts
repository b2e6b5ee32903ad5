import { findDay } from '../../src/domain/dayRecords';
import { addDays, listDates, toEpochMs } from '../../src/domain/localDate';
import { listEntryOptions } from '../../src/domain/manualEntry';
import { getCurrentStreak, getUncelebratedMilestone } from '../../src/domain/streak';
import { getToday } from '../../src/services/Clock';
import { createStores } from '../../src/store/createStores';
import { createTestServices, TODAY } from '../createTestServices';
import { seedStorage } from '../seedStorage';

export const PROFILE = { dailyQuota: 6000, weightKg: 60 };

export const FEEDBACK = {
  id: 'feedback-1',
  category: 'bug',
  message: 'The ring is stuck.',
  appVersion: '1.0.0',
  createdAt: '2027-03-10T11:00:00.000Z',
};

const AD_LOAD_DURATION_MS = 1000;

/** Returns the stores of one app process, with its services and getters. Needs fake timers. */
export function createApp(services = createTestServices()) {
  const stores = createStores(services);
  const { clock } = services;
  const getStepData = () => stores.stepStore.getState().stepData;
  const getSettings = () => stores.settingsStore.getState().settings;

  function setLocalTime(date, time) {
    clock.setTime(new Date(toEpochMs(date, time, clock)).toISOString());
  }

  return {
    ...services,
    ...stores,
    services,
    getStepData,
    getSettings,
    setLocalTime,
    getDay: date => findDay(getStepData(), date),
    getBalance: () => getStepData().history.debtLedger.balance,
    getStreak: () => getCurrentStreak(getStepData()).current,
    getDueMilestone: () => getUncelebratedMilestone(getStepData()),
    getToast: () => stores.toastStore.getState().kind,
    getDataStatus: () => stores.sessionStore.getState().dataStatus,
    getAbsence: () => stores.sessionStore.getState().unseenAbsence,
    getWaitingDates: () => stores.stepStore.getState().waitingDates,
    copyStorage: () => Object.fromEntries(services.storage.values),
    listEditableDates() {
      const { coverageStartDate } = stores.stepStore.getState();
      return listEntryOptions(getStepData(), {
        stepSource: getSettings().stepSource,
        coverageStartDate,
      })
        .filter(option => option.isEditable)
        .map(option => option.record.date);
    },
    advanceDays: dayCount => setLocalTime(addDays(getToday(clock), dayCount), '12:00'),
    openOnDate(date, time = '12:00') {
      setLocalTime(date, time);
      return stores.actions.enterForeground();
    },
    refreshWithReadings(script) {
      services.stepSource.setSteps(script);
      return stores.actions.refreshSteps();
    },
    watchLoadedAd() {
      jest.advanceTimersByTime(AD_LOAD_DURATION_MS);
      return stores.actions.watchAd();
    },
  };
}

/** Returns a process that has not yet loaded the stored `seed`. */
export function createSeededApp(seed = {}, clockOptions = {}) {
  const services = createTestServices(clockOptions);
  seedStorage(services.storage, { today: TODAY, ...seed });
  return createApp(services);
}

/** Starts a new process in the foreground on the services of `previousApp`. */
export async function relaunchApp(previousApp) {
  const app = createApp(previousApp.services);
  await app.actions.enterForeground();
  return app;
}

export function launchApp(seed = {}, clockOptions = {}) {
  return relaunchApp(createSeededApp(seed, clockOptions));
}

export function launchFreshApp() {
  return relaunchApp(createApp());
}

export function launchManualApp(seed = {}) {
  const app = createSeededApp({ ...seed, settings: { stepSource: 'manual' } });
  app.stepSource.setPermissionStatus('denied');
  return relaunchApp(app);
}

export function buildScript(startDate, endDate, steps) {
  return Object.fromEntries(listDates(startDate, endDate).map(date => [date, steps]));
}

export function createPendingPromise() {
  return new Promise(() => {});
}
