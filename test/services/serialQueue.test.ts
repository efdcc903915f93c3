import { createSerialQueue } from '../../src/services/serialQueue';

it('does not start a task while an earlier task is pending', async () => {
  const enqueueTask = createSerialQueue();
  const secondTask = jest.fn();

  void enqueueTask(() => new Promise(() => {}));
  void enqueueTask(secondTask);
  await jest.runAllTimersAsync();

  expect(secondTask).not.toHaveBeenCalled();
});

it('runs the next task after a rejection', async () => {
  const enqueueTask = createSerialQueue();
  await expect(enqueueTask(() => Promise.reject(new Error('failed')))).rejects.toThrow('failed');

  expect(await enqueueTask(async () => 42)).toBe(42);
});
