import { AdultHomeScreen } from '@/components/adult-home/AdultHomeScreen';
import { ProfileEditorScreen } from '@/components/profile-editor/ProfileEditorScreen';
import { ProfilesScreen } from '@/components/profiles/ProfilesScreen';
import { ADULT_HOME_STRINGS } from '@/data/strings/adultHomeStrings';
import { COMMON_STRINGS } from '@/data/strings/commonStrings';
import { PROFILE_STRINGS } from '@/data/strings/profileStrings';

import { Stack } from './routes';

export const adultScreens = (
  <Stack.Group>
    <Stack.Screen
      name="AdultHome"
      component={AdultHomeScreen}
      options={{ title: ADULT_HOME_STRINGS.title }}
    />
    <Stack.Screen
      name="Profiles"
      component={ProfilesScreen}
      options={{ title: PROFILE_STRINGS.listTitle }}
    />
    <Stack.Screen
      name="ProfileEditor"
      component={ProfileEditorScreen}
      options={({ route }) => ({
        title: route.params?.childId ? PROFILE_STRINGS.editTitle : COMMON_STRINGS.addChild,
      })}
    />
  </Stack.Group>
);
