export const EMPTY_CRITERIA = {
  city: null,
  localities: [],
  types: [],
  plan: null,
  teamSize: null,
  budgetMinInr: null,
  budgetMaxInr: null,
  isBudgetPerSeat: false,
  amenities: [],
  minRating: null,
  removedAmenities: [],
  removedFilters: [],
};

/** Returns `criteria` and `reasons` for every request. */
export class FakeLlmClient {
  constructor() {
    this.resetState();
  }

  async parseCriteria(text) {
    this.receivedTexts.push(text);
    if (!this.isAvailable) throw new Error('FakeLlmClient is unavailable');
    return { ...EMPTY_CRITERIA, ...this.criteria };
  }

  async writeReasons() {
    if (!this.isAvailable) throw new Error('FakeLlmClient is unavailable');
    return this.reasons;
  }

  resetState() {
    this.criteria = {};
    this.reasons = [];
    this.receivedTexts = [];
    this.isAvailable = true;
  }
}

export class FakeTranscriber {
  constructor() {
    this.resetState();
  }

  async transcribeAudio() {
    return this.transcript;
  }

  resetState() {
    this.transcript = 'A cabin for four';
  }
}
