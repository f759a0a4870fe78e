import type { ReactElement } from 'react';

import { ABOUT_STRINGS } from '@/data/strings/aboutStrings';
import {
  ADULT_HOME_STRINGS,
  describeGroup,
  describeProfiles,
  describeProgress,
  describeSettings,
  describeStations,
} from '@/data/strings/adultHomeStrings';
import { BACKUP_STRINGS } from '@/data/strings/backupStrings';
import { FEEDBACK_STRINGS } from '@/data/strings/feedbackStrings';
import { OVERVIEW_STRINGS } from '@/data/strings/overviewStrings';
import { PRACTICE_STRINGS } from '@/data/strings/practiceStrings';
import { PROFILE_STRINGS } from '@/data/strings/profileStrings';
import { PROGRESS_STRINGS } from '@/data/strings/progressStrings';
import { SETTINGS_STRINGS } from '@/data/strings/settingsStrings';
import { useActiveProfile } from '@/hooks/useActiveChild';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNoticeReport } from '@/hooks/useNoticeReport';
import { useStoreValue } from '@/hooks/useStores';
import { TONES } from '@/theme/colors';

import { UnreadableDataBanner, WriteFailureBanner } from './StorageBanners';
import { AdultScreen } from '../common/adult/AdultScreen';
import { Button } from '../common/adult/Button';
import { RowCard } from '../common/adult/Card';
import { Row, RowIcon } from '../common/adult/Row';

export function AdultHomeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const activeProfile = useActiveProfile();
  const profiles = useStoreValue('profiles', (state) => state.profiles);
  const stationCount = useStoreValue('stations', (state) => state.customStations.length);
  const settings = useStoreValue('settings', (state) => state.settings);
  const noticeReport = useNoticeReport();

  return (
    <AdultScreen
      footer={
        <Button
          icon="train"
          label={ADULT_HOME_STRINGS.backToGame}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <WriteFailureBanner {...noticeReport} />
      <UnreadableDataBanner />
      <RowCard title={ADULT_HOME_STRINGS.learningSection}>
        <Row
          title={PROGRESS_STRINGS.title}
          description={describeProgress(activeProfile?.name)}
          leading={<RowIcon name="stats-chart" tone={TONES.green} />}
          onPress={() => navigation.navigate('Progress')}
        />
        <Row
          title={OVERVIEW_STRINGS.title}
          description={describeGroup(profiles.length)}
          leading={<RowIcon name="grid" tone={TONES.teal} />}
          onPress={() => navigation.navigate('GroupOverview')}
        />
        <Row
          title={PRACTICE_STRINGS.title}
          description={ADULT_HOME_STRINGS.practiceDescription}
          leading={<RowIcon name="locate" tone={TONES.red} />}
          onPress={() => navigation.navigate('PracticeSetup')}
        />
      </RowCard>
      <RowCard title={ADULT_HOME_STRINGS.contentSection}>
        <Row
          title={PROFILE_STRINGS.listTitle}
          description={describeProfiles(profiles.map(({ name }) => name))}
          leading={<RowIcon name="people" tone={TONES.blue} />}
          onPress={() => navigation.navigate('Profiles')}
        />
        <Row
          title={ADULT_HOME_STRINGS.myStations}
          description={describeStations(stationCount)}
          leading={<RowIcon name="storefront" tone={TONES.orange} />}
          onPress={() => navigation.navigate('MyStations')}
        />
        <Row
          title={BACKUP_STRINGS.backupTitle}
          description={ADULT_HOME_STRINGS.backupDescription}
          leading={<RowIcon name="archive" tone={TONES.purple} />}
          onPress={() => navigation.navigate('Backup')}
        />
      </RowCard>
      <RowCard title={ADULT_HOME_STRINGS.appSection}>
        <Row
          title={SETTINGS_STRINGS.title}
          description={describeSettings(settings)}
          leading={<RowIcon name="options" tone={TONES.teal} />}
          onPress={() => navigation.navigate('Settings')}
        />
        <Row
          title={FEEDBACK_STRINGS.title}
          description={ADULT_HOME_STRINGS.feedbackDescription}
          leading={<RowIcon name="chatbubble-ellipses" tone={TONES.green} />}
          onPress={() => navigation.navigate('Feedback')}
        />
        <Row
          title={ABOUT_STRINGS.title}
          description={`${ABOUT_STRINGS.version} · ${ADULT_HOME_STRINGS.aboutDescription}`}
          leading={<RowIcon name="information-circle" tone={TONES.blue} />}
          onPress={() => navigation.navigate('About')}
        />
      </RowCard>
    </AdultScreen>
  );
}
