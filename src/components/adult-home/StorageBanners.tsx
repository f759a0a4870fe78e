import type { ReactElement } from 'react';

import { ADULT_HOME_STRINGS, formatPendingWrite } from '@/data/strings/adultHomeStrings';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHasUnreadableData } from '@/hooks/useHasUnreadableData';
import type { NoticeReport } from '@/hooks/useNoticeReport';
import { useStoreValue } from '@/hooks/useStores';

import { Banner } from '../common/adult/Banner';
import { Button } from '../common/adult/Button';

export function WriteFailureBanner(props: NoticeReport): ReactElement | null {
  const { writeFailure, retryWrite, dismissWriteFailure } = props;
  const showToast = useStoreValue('toast', (state) => state.showToast);

  async function handleRetry(): Promise<void> {
    if (!(await retryWrite())) showToast(ADULT_HOME_STRINGS.retryFailed);
  }

  if (!writeFailure) return null;
  return writeFailure.isResolved ? (
    <Banner kind="success" message={ADULT_HOME_STRINGS.writeRecovered}>
      <Button variant="onTint" label={ADULT_HOME_STRINGS.dismiss} onPress={dismissWriteFailure} />
    </Banner>
  ) : (
    <Banner kind="error" message={formatPendingWrite(writeFailure.isStorageFull)}>
      <Button
        variant="onTint"
        label={ADULT_HOME_STRINGS.saveNow}
        onPress={() => void handleRetry()}
      />
    </Banner>
  );
}

export function UnreadableDataBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  if (!useHasUnreadableData()) return null;
  return (
    <Banner kind="warning" message={ADULT_HOME_STRINGS.unreadableData}>
      <Button
        variant="onTint"
        label={ADULT_HOME_STRINGS.unreadableDataAction}
        onPress={() => navigation.navigate('Backup')}
      />
    </Banner>
  );
}
