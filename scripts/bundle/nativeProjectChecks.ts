import fs from 'node:fs';
import path from 'node:path';

import { findUnexpectedPermissions } from './androidPermissions';
import { NATIVE_REQUIREMENTS, type NativeRequirement } from './nativeRequirements';

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const LIBRARY_MANIFEST = 'android/src/main/AndroidManifest.xml';

function isRequirementMet(directory: string, requirement: NativeRequirement): boolean {
  const filePath = path.join(directory, requirement.file);
  if (!fs.existsSync(filePath)) return false;

  const contents = fs.readFileSync(filePath, 'utf8');
  const { expected = [], forbidden = [] } = requirement;
  return (
    expected.every((pattern) => pattern.test(contents)) &&
    !forbidden.some((pattern) => pattern.test(contents))
  );
}

/** Gradle merges these into the release manifest, together with those of Maven libraries. */
function readAndroidManifests(directory: string): string[] {
  const packageJson = fs.readFileSync(path.join(directory, 'package.json'), 'utf8');
  const libraryManifests = Object.keys(JSON.parse(packageJson).dependencies).map((name) =>
    path.join('node_modules', name, LIBRARY_MANIFEST),
  );
  return [MAIN_MANIFEST, RELEASE_MANIFEST, ...libraryManifests]
    .map((manifestPath) => path.join(directory, manifestPath))
    .filter((filePath) => fs.existsSync(filePath))
    .map((filePath) => fs.readFileSync(filePath, 'utf8'));
}

/** `directory` holds the output of `expo prebuild`. */
export function findNativeProjectProblems(directory: string): string[] {
  return [
    ...NATIVE_REQUIREMENTS.filter((requirement) => !isRequirementMet(directory, requirement)).map(
      ({ file, description }) => `${file} fails the requirement "${description}"`,
    ),
    ...findUnexpectedPermissions(readAndroidManifests(directory)).map(
      (permission) => `The Android release requests the unexpected permission ${permission}`,
    ),
  ];
}
