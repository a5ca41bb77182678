const FIRST_WORDS =
  `Banyan Neem Monsoon Teak Lakeview Gulmohar Saffron Indigo Amber Jharokha Sandstone Peepal Cardamom
  Lotus Marigold Tamarind Bamboo Mango Jasmine Copper Terracotta Kingfisher Sparrow Heron Myna Ashoka Cedar
  Deodar Palash Champa Kaveri Narmada Konkan Malabar Nilgiri Aravalli Deccan Vindhya Lantern Veranda Skylight
  Sundial Compass Anchor Meridian Horizon Daybreak Northstar Ember Slate Granite Basalt Coral Ivory Ochre Khadi
  Ikat Chikan Rangoli Sitar Raga Tabla Chai Pepper Clove Ginger Tulsi Kesar Mogra Kadamba Rosewood Juniper Orchid
  Harbour Trellis Pavilion Archway Atrium Mosaic`.split(/\s+/);

const SECOND_WORDS =
  `Works Court Desk House Floor Chambers Studio Commons Collective Loft Hub Square Quarters Yard
  Offices Terrace Suites Workroom Exchange Junction Adda Hall Point`.split(/\s+/);

/** Distinct for each index: the two word counts are coprime, and later cycles get a number. */
export function getSpaceName(spaceIndex: number): string {
  const name = `${FIRST_WORDS[spaceIndex % FIRST_WORDS.length]} ${SECOND_WORDS[spaceIndex % SECOND_WORDS.length]}`;
  const cycleIndex = Math.floor(spaceIndex / (FIRST_WORDS.length * SECOND_WORDS.length));
  return cycleIndex === 0 ? name : `${name} ${cycleIndex + 1}`;
}
