import { assistant } from './assistant';
import { auth } from './auth';
import { common } from './common';
import { compare } from './compare';
import { discovery } from './discovery';
import { enquiry } from './enquiry';
import { errors } from './errors';
import { navigation } from './navigation';
import { notification } from './notification';
import { platform } from './platform';
import { profile } from './profile';
import { review } from './review';
import { saved } from './saved';
import { space } from './space';
import { thread } from './thread';

export const en = {
  assistant,
  auth,
  common,
  compare,
  discovery,
  enquiry,
  errors,
  navigation,
  notification,
  platform,
  profile,
  review,
  saved,
  space,
  thread,
} as const;
