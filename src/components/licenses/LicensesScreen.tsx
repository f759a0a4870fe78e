import type { ReactElement } from 'react';

import { CONTENT_LICENSES, LIBRARY_LICENSES } from '@/data/licenses';
import { ABOUT_STRINGS } from '@/data/strings/aboutStrings';

import { LicenseRow } from './LicenseRow';
import { AdultScreen } from '../common/adult/AdultScreen';
import { RowCard } from '../common/adult/Card';

const SECTIONS = [
  { title: ABOUT_STRINGS.contentLicenses, licenses: CONTENT_LICENSES },
  { title: ABOUT_STRINGS.libraryLicenses, licenses: LIBRARY_LICENSES },
];

export function LicensesScreen(): ReactElement {
  return (
    <AdultScreen>
      {SECTIONS.map(({ title, licenses }) => (
        <RowCard key={title} title={title}>
          {licenses.map((license) => (
            <LicenseRow key={license.title} {...license} />
          ))}
        </RowCard>
      ))}
    </AdultScreen>
  );
}
