import type { Coordinates, LocationService, PositionResult } from '@/platform';

export class FakeLocation implements LocationService {
  /** The outcome of the next `requestPosition` call. */
  requestResult: PositionResult = { status: 'denied' };
  requestCount = 0;
  private grantedPosition: Coordinates | null = null;

  requestPosition = async () => {
    this.requestCount += 1;
    if (this.requestResult.status === 'located') this.grantedPosition = this.requestResult.position;
    return this.requestResult;
  };

  getPositionIfGranted = async () => this.grantedPosition;

  /** Simulates a permission that was granted before the test began. */
  grantPosition(position: Coordinates) {
    this.requestResult = { status: 'located', position };
    this.grantedPosition = position;
  }
}
