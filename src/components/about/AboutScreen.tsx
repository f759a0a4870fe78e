import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ABOUT_STRINGS,
  GUIDE_TOPICS,
  LIMIT_TOPICS,
  PRIVACY_TOPICS,
} from '@/data/strings/aboutStrings';
import { COMMON_STRINGS } from '@/data/strings/commonStrings';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { COLORS, TONES } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { FONTS, POINTED_LINE_HEIGHT_RATIO } from '@/theme/typography';

import { AdultScreen } from '../common/adult/AdultScreen';
import { Card, RowCard } from '../common/adult/Card';
import { Row, RowIcon } from '../common/adult/Row';
import { AppText } from '../common/AppText';
import { Locomotive } from '../common/locomotive/Locomotive';

const NAME_FONT_SIZE = 36;

export function AboutScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <AdultScreen>
      <Card>
        <View style={styles.identity}>
          <View style={styles.backdrop}>
            <Locomotive width={140} />
          </View>
          <AppText role="heading" color={TONES.red.edge} isCentered style={styles.name}>
            {COMMON_STRINGS.appName}
          </AppText>
          <View style={styles.version}>
            <AppText variant="label" color={COLORS.primary}>
              {ABOUT_STRINGS.version}
            </AppText>
          </View>
        </View>
        <AppText isCentered>{ABOUT_STRINGS.summary}</AppText>
      </Card>
      <RowCard title={ABOUT_STRINGS.guideSection}>
        <Row {...GUIDE_TOPICS.addChildren} leading={<RowIcon name="people" tone={TONES.blue} />} />
        <Row {...GUIDE_TOPICS.play} leading={<RowIcon name="train" tone={TONES.red} />} />
        <Row {...GUIDE_TOPICS.review} leading={<RowIcon name="stats-chart" tone={TONES.green} />} />
        <Row
          {...GUIDE_TOPICS.customize}
          leading={<RowIcon name="storefront" tone={TONES.orange} />}
        />
      </RowCard>
      <RowCard title={ABOUT_STRINGS.privacySection}>
        <Row
          {...PRIVACY_TOPICS.localData}
          leading={<RowIcon name="shield-checkmark" tone={TONES.green} />}
        />
        <Row {...PRIVACY_TOPICS.permissions} leading={<RowIcon name="mic" tone={TONES.teal} />} />
        <Row
          {...PRIVACY_TOPICS.backup}
          leading={<RowIcon name="cloud-offline" tone={TONES.purple} />}
        />
      </RowCard>
      <RowCard title={ABOUT_STRINGS.limitsSection}>
        <Row {...LIMIT_TOPICS.voice} leading={<RowIcon name="volume-high" tone={TONES.blue} />} />
        <Row {...LIMIT_TOPICS.validation} leading={<RowIcon name="school" tone={TONES.orange} />} />
      </RowCard>
      <RowCard>
        <Row
          title={ABOUT_STRINGS.licenses}
          description={ABOUT_STRINGS.licensesDescription}
          leading={<RowIcon name="document-text" tone={TONES.teal} />}
          onPress={() => navigation.navigate('Licenses')}
        />
      </RowCard>
    </AdultScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  backdrop: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingTop: SPACING.xxl + SPACING.sm,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.skyTop,
  },
  name: {
    fontFamily: FONTS.child,
    fontSize: NAME_FONT_SIZE,
    lineHeight: NAME_FONT_SIZE * POINTED_LINE_HEIGHT_RATIO,
  },
  version: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.primarySoft,
  },
});
