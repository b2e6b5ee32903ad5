import fc from 'fast-check';
import { TODAY } from '../../../test/createTestServices';
import { stepsArbitrary } from '../../../test/store/arbitraries';
import { getComparableState } from '../../../test/store/invariants';
import { recordWrites } from '../../../test/store/storageFaults';
import { launchApp } from '../../../test/store/testApp';
import { addDays } from '../../domain/localDate';

jest.useFakeTimers();

const readingArbitrary = fc.option(stepsArbitrary);

async function launchWithReadings(readings) {
  const app = await launchApp();
  app.stepSource.setSteps(
    Object.fromEntries(readings.map((reading, index) => [addDays(TODAY, index), reading])),
  );
  return app;
}

/** The 24 days include Berlin's change to daylight-saving time. */
async function openFor24Days(readings, intervalDays) {
  const app = await launchWithReadings(readings);
  for (let dayCount = intervalDays; dayCount <= 24; dayCount += intervalDays) {
    await app.openOnDate(addDays(TODAY, dayCount));
  }
  return getComparableState(app);
}

test('a second refresh changes nothing and writes nothing', async () => {
  const readingsArbitrary = fc.array(fc.option(readingArbitrary, { nil: 'error' }), {
    minLength: 1,
  });
  const property = fc.asyncProperty(readingsArbitrary, async readings => {
    const app = await launchWithReadings(readings);
    await app.openOnDate(addDays(TODAY, readings.length - 1));
    const stepData = app.getStepData();
    const writes = recordWrites(app.storage);

    await app.actions.refreshSteps();

    expect(app.getStepData()).toBe(stepData);
    expect(writes).toEqual([]);
  });

  await fc.assert(property, { seed: 2, numRuns: 100 });
});

test('opening daily or once in six days gives the same history', async () => {
  const readingsArbitrary = fc.array(readingArbitrary, { minLength: 25, maxLength: 25 });
  const property = fc.asyncProperty(readingsArbitrary, async readings => {
    expect(await openFor24Days(readings, 6)).toEqual(await openFor24Days(readings, 1));
  });

  await fc.assert(property, { seed: 3, numRuns: 30 });
});
