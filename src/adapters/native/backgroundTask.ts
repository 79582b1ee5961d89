import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createAsyncEmitter } from '@/utils/asyncEmitter';

import type { BackgroundTask } from '../backgroundTask';

const TASK_NAME = 'bydusk.sync';
// The shortest interval that either system accepts.
const MINIMUM_INTERVAL_MINUTES = 15;

export function createBackgroundTask(): BackgroundTask {
  const emitter = createAsyncEmitter();
  defineTask(TASK_NAME, async () => {
    await emitter.emit();
    return BackgroundTaskResult.Success;
  });
  return {
    setEnabled: (isEnabled) =>
      isEnabled
        ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
        : unregisterTaskAsync(TASK_NAME),
    subscribe: emitter.subscribe,
  };
}
