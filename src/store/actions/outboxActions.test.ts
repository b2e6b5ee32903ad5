import { FEEDBACK, launchApp, relaunchApp } from '../../../test/store/testApp';

jest.useFakeTimers();

async function launchWithItem() {
  const app = await launchApp();
  app.actions.addOutboxItem(FEEDBACK);
  return app;
}

test('a new item is pending after a relaunch', async () => {
  const app = await relaunchApp(await launchWithItem());

  expect(app.outboxStore.getState().items).toEqual([{ ...FEEDBACK, status: 'pending' }]);
});

test.each(['sent', 'failed'])('a %s item keeps its text', async status => {
  const app = await launchWithItem();

  app.actions.recordDelivery('feedback-1', status);

  expect(app.outboxStore.getState().items).toEqual([{ ...FEEDBACK, status }]);
});

test('an edited copy replaces its original', async () => {
  const app = await launchWithItem();

  app.actions.addOutboxItem({ ...FEEDBACK, id: 'feedback-2' }, 'feedback-1');

  expect(app.outboxStore.getState().items).toMatchObject([{ id: 'feedback-2' }]);
});

test('a delivery that ends after an erase writes nothing', async () => {
  const app = await launchWithItem();
  await app.actions.eraseAllData();

  app.actions.recordDelivery('feedback-1', 'sent');

  expect(app.copyStorage()).toEqual({});
});
