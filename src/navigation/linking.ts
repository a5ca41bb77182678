import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

/** Links in e-mail, SMS and Share point at the host that serves the API. */
export function createLinking(apiUrl: string): LinkingOptions<RootStackParamList> {
  return {
    prefixes: ['deskari://', apiUrl],
    config: {
      // Puts the tabs beneath a linked screen, so that Back stays in the app.
      initialRouteName: 'Tabs',
      screens: {
        SpaceDetail: 'app/spaces/:spaceId',
        EnquiryThread: 'app/enquiries/:enquiryId',
      },
    },
  };
}
