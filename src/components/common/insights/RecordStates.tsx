import type { ReactElement } from 'react';

import { COMMON_STRINGS } from '@/data/strings/commonStrings';
import { PROGRESS_STRINGS } from '@/data/strings/progressStrings';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { LoadState } from '@/hooks/useChildRecords';

import { AdultScreen } from '../adult/AdultScreen';
import { Button } from '../adult/Button';
import { OutcomeState } from '../adult/OutcomeState';
import { EmptyState, LoadingState } from '../adult/StatusViews';

export function NoChildrenScreen({ message }: { message: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <AdultScreen>
      <EmptyState title={PROGRESS_STRINGS.noChildrenTitle} message={message}>
        <Button
          icon="add"
          label={COMMON_STRINGS.addChild}
          onPress={() => navigation.navigate('ProfileEditor')}
        />
      </EmptyState>
    </AdultScreen>
  );
}

/** Shown until the records of a screen are loaded. */
export function PendingRecords({ hasFailed, retry }: LoadState): ReactElement {
  if (!hasFailed) return <LoadingState />;
  return (
    <OutcomeState
      kind="error"
      title={PROGRESS_STRINGS.loadErrorTitle}
      message={PROGRESS_STRINGS.loadErrorMessage}
    >
      <Button label={COMMON_STRINGS.retry} onPress={retry} />
    </OutcomeState>
  );
}
