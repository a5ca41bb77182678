import { describeReplyTime } from '@/utils/spaces/replyTime';

it.each([
  [null, 'Usually replies within 1 business day'],
  [0, 'Usually replies within 1 hour'],
  [2.1, 'Usually replies within 3 hours'],
  [23.5, 'Usually replies within 1 day'],
  [30, 'Usually replies within 2 days'],
])('describes a median of %p hours as "%s"', (medianReplyHours, expectedText) => {
  expect(describeReplyTime(medianReplyHours)).toBe(expectedText);
});
