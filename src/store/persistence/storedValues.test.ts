import cloneDeep from 'lodash/cloneDeep';
import set from 'lodash/set';
import { createTestServices } from '../../../test/createTestServices';
import fixture from '../../../test/fixtures/storageVersion1.json';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { recordWrites } from '../../../test/store/storageFaults';
import { createApp, FEEDBACK, PROFILE } from '../../../test/store/testApp';
import { STORAGE_SCHEMAS } from './storageSchemas';
import { readStoredValue } from './storedValues';

jest.useFakeTimers();

const KEYS = [
  'settings',
  'stepHistory',
  'todayRecord',
  'feedbackOutbox',
  'uiState',
  'stepProvider',
];

function createAppWithValues(values) {
  const entries = Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);
  return createApp({ ...createTestServices(), storage: createMemoryStorage(entries) });
}

describe('format version 1', () => {
  test('the fixture holds every key', () => {
    expect(Object.keys(fixture)).toEqual(Object.keys(STORAGE_SCHEMAS));
  });

  test('loads every value of the fixture', async () => {
    const app = createAppWithValues(fixture);

    await app.actions.runBackgroundRefresh();

    expect(app.getSettings()).toEqual(fixture.settings.data);
    expect(app.getStepData().history).toEqual(fixture.stepHistory.data);
    expect(app.getStepData().todayRecord).toEqual(fixture.todayRecord.data);
    expect(app.outboxStore.getState().items).toEqual(fixture.feedbackOutbox.data);
    expect(app.uiStore.getState().uiState).toEqual(fixture.uiState.data);
    expect(readStoredValue(app.storage, 'stepProvider')).toEqual(fixture.stepProvider.data);
  });

  test('is finalized the next day with the count in todayRecord', async () => {
    const app = createAppWithValues(fixture);

    await app.openOnDate('2027-03-11');

    expect(app.getBalance()).toBe(12_900);
  });
});

describe('unreadable storage', () => {
  async function launchWithTruncatedHistory() {
    const app = createAppWithValues(fixture);
    app.storage.setString('stepHistory', '{"version":1,"da');
    await app.actions.enterForeground();
    return app;
  }

  test.each([
    ...KEYS.map(key => [`${key}.version`, 2]),
    ...KEYS.map(key => [`${key}.data`, null]),
    ['stepHistory', undefined],
    ['settings.data.dailyQuota', 800],
    ['todayRecord.data.steps', -1],
    ['todayRecord.data.quota', 0],
    ['stepHistory.data.dayRecords', []],
    ['stepHistory.data.dayRecords', 7],
    ['stepHistory.data.dayRecords[1]', null],
    ['stepHistory.data.dayRecords[1].steps', '6500'],
    ['stepHistory.data.dayRecords[1].date', '2027-03-05'],
    ['stepHistory.data.debtEntries[0].kind', 'bonus'],
    ['stepHistory.data.debtLedger.balance', -1],
  ])('%s = %j is reported and not overwritten', async (path, value) => {
    const app = createAppWithValues(set(cloneDeep(fixture), path, value));
    const writes = recordWrites(app.storage);

    await app.openOnDate('2027-03-11');

    expect(app.getDataStatus()).toBe('unreadable');
    expect(writes).toEqual([]);
  });

  test.each([
    ['refreshSteps', []],
    ['pollTodaySteps', []],
    ['saveQuota', [8000]],
    ['updateSettings', [{ weightKg: 70 }]],
    ['completeOnboarding', [PROFILE]],
    ['recordCelebration', [{ tier: 'bronze', dayCount: 3 }]],
    ['changeMascotLine', []],
    ['addOutboxItem', [FEEDBACK]],
  ])('%s writes nothing', async (action, args) => {
    const app = await launchWithTruncatedHistory();
    const writes = recordWrites(app.storage);

    await app.actions[action](...args);

    expect(writes).toEqual([]);
  });

  test('"Try again" says when the data is still unreadable', async () => {
    const app = await launchWithTruncatedHistory();

    await app.actions.retryLoadingData();

    expect(app.getToast()).toBe('stillUnreadable');
  });

  test('"Try again" opens the data after a temporary read error', async () => {
    const app = createAppWithValues(fixture);
    jest.spyOn(app.storage, 'getString').mockImplementationOnce(() => {
      throw new Error('read failed');
    });
    await app.actions.enterForeground();
    expect(app.getDataStatus()).toBe('unreadable');

    await app.actions.retryLoadingData();

    expect(app.getBalance()).toBe(8000);
  });

  test('"Start over" removes every key and leads to onboarding', async () => {
    const app = await launchWithTruncatedHistory();

    await app.actions.eraseAllData();

    expect([app.getDataStatus(), app.copyStorage()]).toEqual(['onboarding', {}]);
  });
});
