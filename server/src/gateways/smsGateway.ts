/** Indian carriers deliver only text that matches a registered template. */
export type SmsTemplate =
  | 'oneTimeCode'
  | 'accountNotice'
  | 'newEnquiry'
  | 'newMessage'
  | 'enquiryClosed'
  | 'enquiryOverdue'
  | 'enquiryExpired';

export interface Sms {
  to: string;
  template: SmsTemplate;
  text: string;
}

export interface SmsGateway {
  sendSms(sms: Sms): Promise<void>;
}
