import { createWriteQueue } from './createWriteQueue';

it('starts a task only after the previous one has settled', async () => {
  const enqueueWrite = createWriteQueue();
  const events = [];

  await Promise.all([
    enqueueWrite(async () => {
      await new Promise(setImmediate);
      events.push('first settled');
    }),
    enqueueWrite(async () => events.push('second started')),
  ]);

  expect(events).toEqual(['first settled', 'second started']);
});

it('rejects only for the task that failed', async () => {
  const enqueueWrite = createWriteQueue();
  const error = new Error('Disk full');

  const results = await Promise.allSettled([
    enqueueWrite(() => Promise.reject(error)),
    enqueueWrite(async () => 'ok'),
  ]);

  expect(results).toEqual([
    { status: 'rejected', reason: error },
    { status: 'fulfilled', value: 'ok' },
  ]);
});
