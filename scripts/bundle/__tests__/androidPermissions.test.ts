import { findUnexpectedPermissions } from '../androidPermissions';

const INTERNET_REQUEST = '<uses-permission\n android:name="android.permission.INTERNET" />';

test('accepts a permission that the app needs', () => {
  const manifest = '<uses-permission android:name="android.permission.CAMERA"/>';

  expect(findUnexpectedPermissions([manifest])).toEqual([]);
});

test('reports a permission that the app does not need', () => {
  expect(findUnexpectedPermissions([INTERNET_REQUEST])).toEqual(['android.permission.INTERNET']);
});

test('accepts a permission that another manifest removes', () => {
  const removal =
    '<uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>';

  expect(findUnexpectedPermissions([removal, INTERNET_REQUEST])).toEqual([]);
});
