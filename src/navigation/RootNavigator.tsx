import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SignInScreen } from '@/screens/auth/SignInScreen';
import { CompareScreen } from '@/screens/compare/CompareScreen';
import { GalleryScreen } from '@/screens/detail/GalleryScreen';
import { SpaceDetailScreen } from '@/screens/detail/SpaceDetailScreen';
import { CityListScreen } from '@/screens/discovery/CityListScreen';
import { ResultsScreen } from '@/screens/discovery/ResultsScreen';
import { EnquiryFormScreen } from '@/screens/enquiries/EnquiryFormScreen';
import { EnquirySentScreen } from '@/screens/enquiries/EnquirySentScreen';
import { EnquiryThreadScreen } from '@/screens/enquiries/EnquiryThreadScreen';
import { AddIdentityScreen } from '@/screens/profile/AddIdentityScreen';
import { DefaultCityScreen } from '@/screens/profile/DefaultCityScreen';
import { DeleteAccountScreen } from '@/screens/profile/DeleteAccountScreen';
import { EditProfileScreen } from '@/screens/profile/EditProfileScreen';
import { IdentitiesScreen } from '@/screens/profile/IdentitiesScreen';
import { PasskeysScreen } from '@/screens/profile/PasskeysScreen';
import { ReviewFormScreen } from '@/screens/reviews/ReviewFormScreen';
import { ReviewsScreen } from '@/screens/reviews/ReviewsScreen';

import type { RootStackParamList } from './routes';
import { edgeSwipeOptions, fadeOptions, modalOptions, slideUpOptions } from './screenOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** An iOS modal starts below the status bar, so its insets differ from the window's. */
function renderModalLayout({ children }: { children: ReactElement }): ReactElement {
  return <SafeAreaProvider>{children}</SafeAreaProvider>;
}

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="CityList" component={CityListScreen} />
      <Stack.Screen name="Results" component={ResultsScreen} />
      <Stack.Screen name="EnquiryForm" component={EnquiryFormScreen} options={slideUpOptions} />
      <Stack.Screen name="EnquirySent" component={EnquirySentScreen} options={fadeOptions} />
      <Stack.Screen name="EnquiryThread" component={EnquiryThreadScreen} />
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
        options={modalOptions}
        layout={renderModalLayout}
      />
      <Stack.Screen name="SpaceDetail" component={SpaceDetailScreen} options={edgeSwipeOptions} />
      <Stack.Screen
        name="Gallery"
        component={GalleryScreen}
        options={{ ...fadeOptions, ...edgeSwipeOptions }}
      />
      <Stack.Screen name="Reviews" component={ReviewsScreen} />
      <Stack.Screen name="ReviewForm" component={ReviewFormScreen} options={slideUpOptions} />
      <Stack.Screen name="Compare" component={CompareScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="DefaultCity" component={DefaultCityScreen} />
      <Stack.Screen name="Identities" component={IdentitiesScreen} />
      <Stack.Screen name="AddIdentity" component={AddIdentityScreen} />
      <Stack.Screen name="Passkeys" component={PasskeysScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
