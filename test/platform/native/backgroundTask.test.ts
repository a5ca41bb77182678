import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';

import { defineBackgroundTask } from '@/platform/native/backgroundTask';

const mockExecutors = new Map<string, () => Promise<unknown>>();

jest.mock('expo-task-manager', () => ({
  defineTask: (taskName: string, executor: () => Promise<unknown>) => mockExecutors.set(taskName, executor),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success' },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

describe('defineBackgroundTask', () => {
  it('runs the callback when the system starts the task', async () => {
    const runTask = jest.fn();
    defineBackgroundTask('sync', runTask);

    await mockExecutors.get('sync')?.();

    expect(runTask).toHaveBeenCalledTimes(1);
  });

  it('reports success to the system', async () => {
    defineBackgroundTask('sync', jest.fn());

    await expect(mockExecutors.get('sync')?.()).resolves.toBe('success');
  });

  it('schedules the task at an interval of 15 minutes', async () => {
    await defineBackgroundTask('sync', jest.fn()).schedule();

    expect(registerTaskAsync).toHaveBeenCalledWith('sync', { minimumInterval: 15 });
  });

  it('unschedules the task', async () => {
    await defineBackgroundTask('sync', jest.fn()).unschedule();

    expect(unregisterTaskAsync).toHaveBeenCalledWith('sync');
  });
});
