/** 10:00 in India on Monday, 11 January 2027. */
const TEST_START_TIME = '2027-01-11T04:30:00.000Z';

export class FakeClock {
  now = new Date(TEST_START_TIME);

  getNow() {
    return this.now;
  }

  setNow(instant) {
    this.now = new Date(instant);
  }

  advanceTime({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
    const elapsedSeconds = ((days * 24 + hours) * 60 + minutes) * 60 + seconds;
    this.setNow(this.now.getTime() + elapsedSeconds * 1000);
  }

  resetState() {
    this.setNow(TEST_START_TIME);
  }
}

export class FakeMailer {
  sentEmails = [];
  isAvailable = true;

  async sendEmail(email) {
    if (!this.isAvailable) throw new Error('FakeMailer is unavailable');
    this.sentEmails.push(email);
  }

  resetState() {
    this.sentEmails = [];
    this.isAvailable = true;
  }
}

export class FakeSmsGateway {
  sentMessages = [];

  async sendSms(sms) {
    this.sentMessages.push(sms);
  }

  resetState() {
    this.sentMessages = [];
  }
}
