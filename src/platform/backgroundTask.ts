/** A task that the system runs at intervals of its own choice. Both operations are idempotent. */
export interface BackgroundTask {
  schedule: () => Promise<void>;
  unschedule: () => Promise<void>;
}
