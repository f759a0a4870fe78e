import type { ReactElement } from 'react';

import { DRAFT_STRINGS } from '@/data/strings/stationEditorStrings';

import { FooterBanner } from '../adult/Banner';

interface Props {
  errorMessage: string | null;
  hasDraftWriteFailed: boolean;
}

/** Shows why a save failed, or else warns that the draft exists only in memory. */
export function SaveProblemBanner({
  errorMessage,
  hasDraftWriteFailed,
}: Props): ReactElement | null {
  if (errorMessage) return <FooterBanner kind="error" message={errorMessage} />;
  return hasDraftWriteFailed ? (
    <FooterBanner kind="warning" message={DRAFT_STRINGS.writeFailed} />
  ) : null;
}
