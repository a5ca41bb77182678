import type { Plan } from '../../src/db/schema.js';
import type { SearchFilter } from '../../src/modules/search/search.schemas.js';
import type { Amenity, SpaceType } from '../../src/modules/spaces/space.schemas.js';

export const TYPE_PATTERNS: Record<SpaceType, RegExp> = {
  coworking: /\b(co[\s-]?work(ing)?|(dedicated|fixed) ?(desk|seat)s?|shared ?(office|space)s?)\b/i,
  hot_desk: /\b(hot|flexi|flexible|open)[\s-]?(desk|seat)(s|ing)?\b/i,
  private_office: /\b(cabins?|(private|pvt) ?(cabin|office|room|space)s?)\b/i,
  managed_office: /\b((managed|serviced|satellite|branch) ?(office|space)s?|(entire|whole|full) floor)\b/i,
  virtual_office: /\b(virtual( ?offices?)?|(business|registered|mailing|gst) address|address for)\b/i,
};

export const AMENITY_PATTERNS: Record<Amenity, RegExp> = {
  wifi: /\b(wi[\s-]?fi|internet|broadband)\b/i,
  power_backup: /\b(power back[\s-]?up|generator|genset|inverter)\b/i,
  near_metro: /\b(metro|public transport|transit)\b/i,
  meeting_rooms: /\b(meeting|conference|board)[\s-]?(room|hall)s?\b/i,
  tea_coffee: /\b(tea|coffee|chai)\b/i,
  parking: /\b((car |bike )?parking|car park)\b/i,
  access_24x7: /\b(24 ?[x×/*] ?7|24[\s-]?(hours?|hrs?)|round the clock|night shifts?)\b/i,
  air_conditioning: /\b(a\/?c|air[\s-]?condition(ed|ing|er))\b/i,
  printing: /\bprint(er|ers|ing|outs?)\b/i,
  reception: /\b(reception(ist)?|front desk)\b/i,
  lockers: /\blockers?\b/i,
  phone_booths: /\b(phone|call|calling) booths?\b/i,
  cafeteria: /\b(cafeteria|canteen|cafe|food court)\b/i,
  mail_handling: /\b(mail|courier)( handling)?\b/i,
  gst_registration: /\bgst (registration|address)\b/i,
};

export const PLAN_PATTERNS: Record<Plan, RegExp> = {
  monthly: /\b((per)?months?|monthly|mahin[ae]|long[\s-]term|years?)\b|\/ ?mo?\b|(?<=k|000|\/-) ?p\.?m\b/i,
  day: /\b((per)?days?|daypass|daily|today|tomorrow|tmrw|din)\b/i,
};

export const NEGATION_SOURCE = String.raw`\b(no need (for|of)|no|not|non|instead of|without|remove|drop|skip|forget|ignore|(don['’]?t|do not) (need|want))[\s-](the |a |any )?`;

function createRemovalPattern(nounSource: string): RegExp {
  return new RegExp(String.raw`(${NEGATION_SOURCE}|\bany ?)(${nounSource})\b`, 'i');
}

export const REMOVAL_PATTERNS: Record<SearchFilter, RegExp> = {
  budget: createRemovalPattern('budget|price'),
  teamSize: createRemovalPattern('(team )?size'),
  localities: createRemovalPattern('areas?|locality|location|where'),
  types: createRemovalPattern('(space )?type|kind'),
  amenities: createRemovalPattern('amenities'),
  minRating: createRemovalPattern('ratings?'),
};
