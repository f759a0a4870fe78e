import { writeFileAtomically } from './assets/files';
import { collectLicenses, LICENSES_PATH } from './licenses/collectLicenses';

const licenses = collectLicenses();
writeFileAtomically(LICENSES_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
console.log(`Wrote ${licenses.libraries.length} library licences to ${LICENSES_PATH}.`);
