import { AboutScreen } from '@/components/about/AboutScreen';
import { AdultHomeScreen } from '@/components/adult-home/AdultHomeScreen';
import { FeedbackScreen } from '@/components/feedback/FeedbackScreen';
import { LicensesScreen } from '@/components/licenses/LicensesScreen';
import { ProfileEditorScreen } from '@/components/profile-editor/ProfileEditorScreen';
import { ProfilesScreen } from '@/components/profiles/ProfilesScreen';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { ABOUT_STRINGS } from '@/data/strings/aboutStrings';
import { ADULT_HOME_STRINGS } from '@/data/strings/adultHomeStrings';
import { COMMON_STRINGS } from '@/data/strings/commonStrings';
import { FEEDBACK_STRINGS } from '@/data/strings/feedbackStrings';
import { PROFILE_STRINGS } from '@/data/strings/profileStrings';
import { SETTINGS_STRINGS } from '@/data/strings/settingsStrings';

import { Stack } from './routes';

export const adultScreens = (
  <Stack.Group>
    <Stack.Screen
      name="AdultHome"
      getComponent={() => AdultHomeScreen}
      options={{ title: ADULT_HOME_STRINGS.title }}
    />
    <Stack.Screen
      name="Profiles"
      getComponent={() => ProfilesScreen}
      options={{ title: PROFILE_STRINGS.listTitle }}
    />
    <Stack.Screen
      name="ProfileEditor"
      getComponent={() => ProfileEditorScreen}
      options={({ route }) => ({
        title: route.params?.childId ? PROFILE_STRINGS.editTitle : COMMON_STRINGS.addChild,
      })}
    />
    <Stack.Screen
      name="Settings"
      getComponent={() => SettingsScreen}
      options={{ title: SETTINGS_STRINGS.title }}
    />
    <Stack.Screen
      name="Feedback"
      getComponent={() => FeedbackScreen}
      options={{ title: FEEDBACK_STRINGS.title }}
    />
    <Stack.Screen
      name="About"
      getComponent={() => AboutScreen}
      options={{ title: ABOUT_STRINGS.title }}
    />
    <Stack.Screen
      name="Licenses"
      getComponent={() => LicensesScreen}
      options={{ title: ABOUT_STRINGS.licenses }}
    />
  </Stack.Group>
);
