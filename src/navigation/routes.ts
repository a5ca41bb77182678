import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Schema } from '@/api/types';

export type TabParamList = {
  Home: undefined;
  Saved: undefined;
  Assistant: undefined;
  Enquiries: { role?: Schema<'Role'> } | undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CityList: { locationFailureReason?: string } | undefined;
  Results: undefined;
  SpaceDetail: { spaceId: string };
  Gallery: { spaceName: string; photos: string[]; initialIndex: number };
  Reviews: { spaceId: string };
  Compare: undefined;
  ReviewForm: { spaceId: string };
  EnquiryForm: { spaceId: string; planOptionId?: string; previousEnquiryId?: string };
  EnquirySent: { enquiryId: string };
  EnquiryThread: { enquiryId: string };
  SignIn: { title?: string } | undefined;
  EditProfile: undefined;
  DefaultCity: undefined;
  Identities: { kind: Schema<'Identity'>['kind'] };
  AddIdentity: { kind: Schema<'Identity'>['kind'] };
  Passkeys: undefined;
  DeleteAccount: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
