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
      getComponent={() => require('@/components/adult-home/AdultHomeScreen').AdultHomeScreen}
      options={{ title: ADULT_HOME_STRINGS.title }}
    />
    <Stack.Screen
      name="Profiles"
      getComponent={() => require('@/components/profiles/ProfilesScreen').ProfilesScreen}
      options={{ title: PROFILE_STRINGS.listTitle }}
    />
    <Stack.Screen
      name="ProfileEditor"
      getComponent={() =>
        require('@/components/profile-editor/ProfileEditorScreen').ProfileEditorScreen
      }
      options={({ route }) => ({
        title: route.params?.childId ? PROFILE_STRINGS.editTitle : COMMON_STRINGS.addChild,
      })}
    />
    <Stack.Screen
      name="Settings"
      getComponent={() => require('@/components/settings/SettingsScreen').SettingsScreen}
      options={{ title: SETTINGS_STRINGS.title }}
    />
    <Stack.Screen
      name="Feedback"
      getComponent={() => require('@/components/feedback/FeedbackScreen').FeedbackScreen}
      options={{ title: FEEDBACK_STRINGS.title }}
    />
    <Stack.Screen
      name="About"
      getComponent={() => require('@/components/about/AboutScreen').AboutScreen}
      options={{ title: ABOUT_STRINGS.title }}
    />
    <Stack.Screen
      name="Licenses"
      getComponent={() => require('@/components/licenses/LicensesScreen').LicensesScreen}
      options={{ title: ABOUT_STRINGS.licenses }}
    />
  </Stack.Group>
);
