import { findAndroidNameCollisions } from '../androidResourceNames';

describe('findAndroidNameCollisions', () => {
  test.each([
    ['a dropped character', ['words/ice-cream.webp', 'words/icecream.webp']],
    ['letter case', ['words/Sun.webp', 'words/sun.webp']],
    ['a separator', ['scenes/sea/far.webp', 'scenes/sea_far.webp']],
    ['the extension', ['words/sun.webp', 'words/sun.png']],
  ])('groups paths that differ only in %s', (_difference, paths) => {
    expect(findAndroidNameCollisions(paths)).toEqual([paths]);
  });

  test('accepts equal file names in different directories', () => {
    expect(findAndroidNameCollisions(['words/fox.webp', 'avatars/fox.webp'])).toEqual([]);
  });
});
