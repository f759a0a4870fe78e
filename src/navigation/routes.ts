import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { PracticePlan } from '@/domain/schemas/practice';
import type { RouteParams } from '@/hooks/useAppNavigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ProfilePicker: undefined;
      /** Replaces itself with `destination`, so going back from there locks the gate again. */
      ParentGate: { destination: 'AdultHome' | 'ProfileEditor' };
      RailMap: undefined;
      StationIntro: { stationId: string };
      Player: { stationId: string } | { practicePlan: PracticePlan };
      /** `starCount` is null after focused practice. */
      StationComplete: { sceneId: string; starCount: number | null };

      AdultHome: undefined;
      Profiles: undefined;
      ProfileEditor: { childId?: string } | undefined;
      Settings: undefined;
      Feedback: undefined;
      About: undefined;
      Licenses: undefined;

      Progress: { childId?: string } | undefined;
      GroupOverview: undefined;
      PracticeSetup: { childId?: string } | undefined;

      MyStations: undefined;
      StationEditor: { stationId?: string } | undefined;
      ItemEditor: { stationId: string; itemId?: string };
      WordLibrary: { stationId: string };

      Backup: undefined;
      Restore: undefined;
      StationImport: undefined;
      StationShare: { stationId: string };
    }
  }
}

export const Stack = createNativeStackNavigator<RouteParams>();
