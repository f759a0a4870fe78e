import { useLayoutEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { COMMON_STRINGS } from '@/data/strings/commonStrings';
import { PROGRESS_STRINGS } from '@/data/strings/progressStrings';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReportExport, type ExportRequest } from '@/hooks/useReportExport';
import { COLORS, TONES } from '@/theme/colors';

import { OptionsDialog } from './OptionsDialog';
import { Banner } from '../adult/Banner';
import { IconButton } from '../adult/Button';
import { RowCard } from '../adult/Card';
import { Row, RowIcon } from '../adult/Row';

const FORMATS = {
  pdf: { title: PROGRESS_STRINGS.exportPdf, icon: 'document-text', tone: TONES.red },
  csv: { title: PROGRESS_STRINGS.exportCsv, icon: 'grid', tone: TONES.green },
} as const;

interface Props {
  title: string;
  options: { request: ExportRequest; description: string }[];
}

/** Adds an export button to the screen's header while it is mounted, and renders its dialog. */
export function ExportButton(props: Props): ReactElement | null {
  const navigation = useAppNavigation();
  const [isOpen, setOpen] = useState(false);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon="share-outline"
          accessibilityLabel={PROGRESS_STRINGS.export}
          onPress={() => setOpen(true)}
        />
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation]);

  return isOpen ? <ExportDialog {...props} onClose={() => setOpen(false)} /> : null;
}

/**
 * Stays open after sharing. iOS can report completion while the share sheet is still presented,
 * and closing a Modal then dismisses the sheet and leaves an empty Modal that takes every touch.
 */
function ExportDialog({ title, options, onClose }: Props & { onClose(): void }): ReactElement {
  const { runningFormat, errorMessage, exportFile } = useReportExport();
  const spinner = <ActivityIndicator color={COLORS.primary} aria-label={COMMON_STRINGS.loading} />;
  return (
    <OptionsDialog title={title} onClose={onClose}>
      <RowCard>
        {options.map(({ request, description }) => {
          const format = FORMATS[request.format];
          return (
            <Row
              key={request.format}
              title={format.title}
              description={description}
              leading={<RowIcon name={format.icon} tone={format.tone} />}
              trailing={runningFormat === request.format ? spinner : undefined}
              onPress={() => exportFile(request)}
            />
          );
        })}
      </RowCard>
      {errorMessage ? (
        <Banner kind="error" message={errorMessage} />
      ) : (
        <Banner kind="info" message={PROGRESS_STRINGS.exportPrivacy} />
      )}
    </OptionsDialog>
  );
}
