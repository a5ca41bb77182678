import { type Expression, type RawBuilder, sql } from 'kysely';

/** An id, or a table-qualified column of the enclosing query. */
type IdOperand = string | Expression<string | null>;

/** True when the user got a reply from the space, does not operate it, and has not reviewed it yet. */
export function buildCanReview(userId: IdOperand, spaceId: IdOperand): RawBuilder<boolean> {
  // The aliases keep the enclosing query's tables visible to the operands.
  return sql`exists (
    select from enquiries as answered_enquiry
    join spaces as enquired_space on enquired_space.id = answered_enquiry.space_id
    where answered_enquiry.seeker_id = ${userId}
      and answered_enquiry.space_id = ${spaceId}
      and answered_enquiry.status in ('replied', 'closed')
      and answered_enquiry.first_reply_at is not null
      and enquired_space.operator_id is distinct from answered_enquiry.seeker_id
      and not exists (
        select from reviews
        where reviews.user_id = answered_enquiry.seeker_id and reviews.space_id = answered_enquiry.space_id
      )
  )`;
}
