import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Saved: undefined;
  Assistant: undefined;
  Enquiries: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Onboarding: undefined;
  CityList: undefined;
  Results: undefined;
  Filters: undefined;
  SpaceDetail: { spaceId: string };
  Compare: undefined;
  ReviewForm: { spaceId: string };
  EnquiryForm: { spaceId: string; planOptionId?: string; previousEnquiryId?: string };
  EnquirySent: { enquiryId: string };
  EnquiryThread: { enquiryId: string };
  SignIn: { title?: string } | undefined;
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
