import type { BackgroundTask } from '@/platform';

export class FakeBackgroundTask implements BackgroundTask {
  isScheduled = false;

  schedule = async () => {
    this.isScheduled = true;
  };

  unschedule = async () => {
    this.isScheduled = false;
  };
}
