import type { Faker } from '@faker-js/faker';
import type { Insertable } from 'kysely';

import type { Reviews, SpaceType } from '../../src/db/schema.js';

const POSITIVE_SENTENCES = [
  'Quiet floor, steady Wi-Fi, and the price we were quoted was the price we paid.',
  'We moved in two days after the visit.',
  'The front desk knows everyone by name.',
  'Plenty of daylight, and chairs that are good for a full day.',
  'Our clients always comment on the reception.',
  'The paperwork took one afternoon.',
  'Not one power cut reached us through the monsoon.',
  'Clean washrooms and a pantry that is always stocked.',
  'They found room for three new hires within a week.',
  'The filter coffee alone is worth the commute.',
  'Invoices arrive on time with the right GST details.',
  'A friendly crowd of founders and freelancers.',
  'Good lunch places within a five-minute walk.',
  'The deposit came back in ten days.',
  'Couriers are signed for and we get a message at once.',
  'The manager sorts out small things the same day.',
];

const NEGATIVE_SENTENCES = [
  'Parking fills up by ten.',
  'Meeting rooms are hard to book on Mondays.',
  'The air conditioning runs cold, so carry a jacket.',
  'It gets noisy around lunch.',
  'The lift is slow at peak hours.',
  'Wi-Fi dropped on a few of our calls.',
  'Printing costs more than it should.',
  'We had to follow up twice for our agreement.',
];

const VIRTUAL_OFFICE_POSITIVE_SENTENCES = [
  'Our GST registration went through with their documents at the first try.',
  'Letters are scanned and sent to us the day they arrive.',
  'The agreement and the NOC were ready in two days.',
  'Someone was there to meet the officer for the address check.',
  'The renewal cost exactly what they had quoted.',
];

const VIRTUAL_OFFICE_NEGATIVE_SENTENCES = [
  'Forwarding a parcel took over a week.',
  'We had to ask twice for the utility bill.',
  'Scanning costs extra after the first few pages.',
  'The renewal reminder came very late.',
];

function generateReviewText(faker: Faker, spaceType: SpaceType, rating: number): string {
  const isVirtualOffice = spaceType === 'virtual_office';
  const positiveSentences = isVirtualOffice ? VIRTUAL_OFFICE_POSITIVE_SENTENCES : POSITIVE_SENTENCES;
  const negativeSentences = isVirtualOffice ? VIRTUAL_OFFICE_NEGATIVE_SENTENCES : NEGATIVE_SENTENCES;
  if (rating === 5) return faker.helpers.arrayElements(positiveSentences, { min: 1, max: 3 }).join(' ');
  if (rating <= 2) return faker.helpers.arrayElements(negativeSentences, 2).join(' ');
  return `${faker.helpers.arrayElement(positiveSentences)} ${faker.helpers.arrayElement(negativeSentences)}`;
}

export function generateReviews(
  faker: Faker,
  space: { id: string; type: SpaceType },
  authorIds: string[],
  now: Date,
): Insertable<Reviews>[] {
  const typicalRating = 5.1 - 1.9 * faker.number.float() ** 2;
  return authorIds.map((userId) => {
    const rating = Math.min(5, Math.round(typicalRating + faker.number.float({ min: -1.1, max: 1.1 })));
    const createdAt = faker.date.past({ years: 2, refDate: now });
    return {
      id: faker.string.uuid(),
      spaceId: space.id,
      userId,
      rating,
      text: generateReviewText(faker, space.type, rating),
      createdAt,
    };
  });
}
