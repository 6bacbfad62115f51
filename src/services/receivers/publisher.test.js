import { changeAppState, flushPromises } from '../../../tests/native/helpers/appState';
import { createPublisher } from './publisher';

function createReceiver() {
  return { show: jest.fn().mockResolvedValue() };
}

test('reaches the other receivers while one hangs', async () => {
  const hungReceiver = { show: () => new Promise(() => {}) };
  const receiver = createReceiver();
  const publish = createPublisher([hungReceiver, receiver]);

  publish('first');
  publish('second');
  await flushPromises();

  expect(receiver.show.mock.calls).toEqual([['first'], ['second']]);
});

test('holds a state back until the receiver has shown the previous one', async () => {
  const receiver = createReceiver();
  receiver.show.mockReturnValueOnce(new Promise(() => {}));
  const publish = createPublisher([receiver]);

  publish('first');
  publish('second');
  await flushPromises();

  expect(receiver.show.mock.calls).toEqual([['first']]);
});

test('goes on publishing to a receiver that has failed', async () => {
  const receiver = createReceiver();
  receiver.show.mockRejectedValueOnce(new Error('failed'));
  const publish = createPublisher([receiver]);

  await expect(publish('first')).rejects.toThrow('failed');
  await publish('second');

  expect(receiver.show).toHaveBeenLastCalledWith('second');
});

test.each([
  ['active', [['first'], ['second'], ['second']]],
  ['background', [['first'], ['second']]],
])('republishes the latest state only in the foreground: %s', async (appState, expectedCalls) => {
  const receiver = createReceiver();
  const publish = createPublisher([receiver]);
  await publish('first');
  await publish('second');

  changeAppState(appState);
  await flushPromises();

  expect(receiver.show.mock.calls).toEqual(expectedCalls);
});

test('publishes nothing in the foreground before the first state', async () => {
  const receiver = createReceiver();
  createPublisher([receiver]);

  changeAppState('active');
  await flushPromises();

  expect(receiver.show).not.toHaveBeenCalled();
});
