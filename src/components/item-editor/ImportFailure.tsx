import type { ReactElement } from 'react';

import { COMMON_STRINGS } from '@/data/strings/commonStrings';
import type { MediaImport } from '@/hooks/useMediaImport';

import { Banner } from '../common/adult/Banner';
import { Button } from '../common/adult/Button';

export function ImportFailure({ mediaImport }: { mediaImport: MediaImport }): ReactElement | null {
  if (mediaImport.errorMessage === null) return null;
  return (
    <Banner kind="error" message={mediaImport.errorMessage}>
      <Button variant="onTint" label={COMMON_STRINGS.retry} onPress={mediaImport.retryImport} />
    </Banner>
  );
}
