import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatWriteError } from '@/data/strings/commonStrings';
import { SETTINGS_STRINGS } from '@/data/strings/settingsStrings';
import type { Settings } from '@/domain/schemas/settings';
import { useServices, useStoreValue } from '@/hooks/useStores';
import { TONES } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { SwitchRow } from './SwitchRow';
import { VolumeControl } from './VolumeControl';
import { AdultScreen } from '../common/adult/AdultScreen';
import { FooterBanner } from '../common/adult/Banner';
import { RowCard } from '../common/adult/Card';
import { RowIcon } from '../common/adult/Row';
import { AppText } from '../common/AppText';

export function SettingsScreen(): ReactElement {
  const { logger } = useServices();
  const settings = useStoreValue('settings', (state) => state.settings);
  const updateSettings = useStoreValue('settings', (state) => state.updateSettings);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  /** Unlike `useAsyncAction`, this drops no change that arrives during a write. */
  function applyChange(change: Partial<Settings>): void {
    updateSettings(change).then(
      () => setErrorMessage(null),
      (error: unknown) => {
        logger.logError(`Could not save the settings change ${JSON.stringify(change)}`, error);
        setErrorMessage(formatWriteError(error));
      },
    );
  }

  return (
    <AdultScreen footer={errorMessage && <FooterBanner kind="error" message={errorMessage} />}>
      <RowCard title={SETTINGS_STRINGS.soundSection}>
        <VolumeControl
          volume={settings.voiceVolume}
          onChange={(voiceVolume) => applyChange({ voiceVolume })}
        />
        <SwitchRow
          title={SETTINGS_STRINGS.music}
          description={SETTINGS_STRINGS.musicDescription}
          leading={<RowIcon name="musical-notes" tone={TONES.purple} />}
          isOn={settings.music}
          onChange={(music) => applyChange({ music })}
        />
      </RowCard>
      <RowCard title={SETTINGS_STRINGS.gameSection}>
        <SwitchRow
          title={SETTINGS_STRINGS.hint}
          description={SETTINGS_STRINGS.hintDescription}
          leading={<RowIcon name="bulb" tone={TONES.orange} />}
          isOn={settings.hint}
          onChange={(hint) => applyChange({ hint })}
        />
        <SwitchRow
          title={SETTINGS_STRINGS.rightToLeft}
          description={SETTINGS_STRINGS.rightToLeftDescription}
          leading={<RowIcon name="arrow-back" tone={TONES.teal} />}
          isOn
        />
      </RowCard>
      <AppText variant="caption" style={styles.footnote}>
        {SETTINGS_STRINGS.footnote}
      </AppText>
    </AdultScreen>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.xs },
});
