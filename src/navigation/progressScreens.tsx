import { OVERVIEW_STRINGS } from '@/data/strings/overviewStrings';
import { PRACTICE_STRINGS } from '@/data/strings/practiceStrings';
import { PROGRESS_STRINGS } from '@/data/strings/progressStrings';

import { Stack } from './routes';

export const progressScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Progress"
      getComponent={() => require('@/components/progress/ProgressScreen').ProgressScreen}
      options={{ title: PROGRESS_STRINGS.title }}
    />
    <Stack.Screen
      name="GroupOverview"
      getComponent={() =>
        require('@/components/group-overview/GroupOverviewScreen').GroupOverviewScreen
      }
      options={{ title: OVERVIEW_STRINGS.title }}
    />
    <Stack.Screen
      name="PracticeSetup"
      getComponent={() =>
        require('@/components/practice-setup/PracticeSetupScreen').PracticeSetupScreen
      }
      options={{ title: PRACTICE_STRINGS.title }}
    />
  </Stack.Group>
);
