import { sql } from 'kysely';

import type { Database } from '../../db/database.js';
import type { EnquiryNotification } from './notification.schemas.js';
import { EMAIL_WINDOW_MINUTES, JOB_NAME_BY_CHANNEL } from './notificationRules.js';

// graphile-worker's jobs view exposes flags but not payloads, so a flag identifies each job's recipient.
const RECIPIENT_FLAG_PREFIX = 'recipient:';

interface NewNotificationJobs {
  notification: EnquiryNotification;
  jobNames: string[];
  isThrottled: boolean;
  now: Date;
}

/**
 * An e-mail window commits together with the job that opens it, and that job retries until it succeeds,
 * so a failed send cannot leave a window without its e-mail. The upsert's row lock serialises concurrent calls.
 */
export async function insertNotificationJobs(
  transaction: Database,
  { notification, jobNames, isThrottled, now }: NewNotificationJobs,
): Promise<void> {
  const { enquiryId, recipientRole } = notification;
  const recipientId = sql.ref(`${recipientRole}Id`);
  // PostgreSQL would plan the statement on every run for an array parameter of unknown length.
  const jobNameArray = sql`array[${sql.join(jobNames)}]`;
  await sql`
    with recipient as (
      select ${recipientId} as id from enquiries where id = ${enquiryId} and ${recipientId} is not null
    ), opened_window as (
      insert into email_windows (recipient_id, enquiry_id, opened_at)
      select id, ${enquiryId}, ${now} from recipient
      on conflict (recipient_id, enquiry_id) do update set opened_at = excluded.opened_at
      where not ${isThrottled}
        or excluded.opened_at - email_windows.opened_at >= make_interval(mins => ${EMAIL_WINDOW_MINUTES})
      returning opened_at
    )
    select graphile_worker.add_job(
      job_name, ${JSON.stringify(notification)}, flags => array[${RECIPIENT_FLAG_PREFIX} || recipient.id]
    )
    from recipient, unnest(${jobNameArray}) as job_name
    where case job_name
      when ${JOB_NAME_BY_CHANNEL.push} then exists (select from devices where user_id = recipient.id)
      when ${JOB_NAME_BY_CHANNEL.emailOrSms} then exists (select from opened_window)
      else true
    end
  `.execute(transaction);
}

export async function deleteQueuedNotifications(transaction: Database, userId: string): Promise<void> {
  await sql`
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where flags ? ${RECIPIENT_FLAG_PREFIX + userId}
    ))
  `.execute(transaction);
}
