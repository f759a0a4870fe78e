import { GroupOverviewScreen } from '@/components/group-overview/GroupOverviewScreen';
import { PracticeSetupScreen } from '@/components/practice-setup/PracticeSetupScreen';
import { ProgressScreen } from '@/components/progress/ProgressScreen';
import { OVERVIEW_STRINGS } from '@/data/strings/overviewStrings';
import { PRACTICE_STRINGS } from '@/data/strings/practiceStrings';
import { PROGRESS_STRINGS } from '@/data/strings/progressStrings';

import { Stack } from './routes';

export const progressScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Progress"
      getComponent={() => ProgressScreen}
      options={{ title: PROGRESS_STRINGS.title }}
    />
    <Stack.Screen
      name="GroupOverview"
      getComponent={() => GroupOverviewScreen}
      options={{ title: OVERVIEW_STRINGS.title }}
    />
    <Stack.Screen
      name="PracticeSetup"
      getComponent={() => PracticeSetupScreen}
      options={{ title: PRACTICE_STRINGS.title }}
    />
  </Stack.Group>
);
