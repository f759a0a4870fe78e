import type { PointedLetter, VowelPoint } from './pointedLetter';

/** A consonant letter. Its `point` includes the vowel that a following vowel letter supplies. */
export interface ConsonantLetter extends PointedLetter {
  hasVowelLetter: boolean;
}

const POINTS_BEFORE_SILENT_YOD: readonly VowelPoint[] = ['hiriq', 'tsere', 'segol'];
const POINTS_BEFORE_SILENT_VAV: readonly VowelPoint[] = ['holam', 'qubuts', 'qamatsQatan'];

function isBareLetter(letter: PointedLetter | undefined, base: string): boolean {
  return letter?.base === base && letter.point === null && !letter.hasDagesh;
}

/** Returns the vowel of וֹ or וּ, or null if `letter` is neither. */
function getVavVowel(letter: PointedLetter | undefined): VowelPoint | null {
  if (letter?.base !== 'ו') return null;
  if (letter.point === 'holam' && !letter.hasDagesh) return 'holam';
  return letter.point === null && letter.hasDagesh ? 'qubuts' : null;
}

/** Returns the vowel that `letter` gives a preceding consonant that has no point. */
function getSuppliedVowel(letter: PointedLetter): VowelPoint | null {
  if (isBareLetter(letter, 'י')) return 'hiriq';
  if (isBareLetter(letter, 'ו')) return 'holam';
  return getVavVowel(letter);
}

/** Returns true if `letter` only spells out `previousPoint`, the vowel before it. */
function isSilentAfterVowel(
  letter: PointedLetter,
  previousPoint: VowelPoint,
  followingLetters: PointedLetter[],
): boolean {
  if (isBareLetter(letter, 'א')) return true;
  if (isBareLetter(letter, 'ו')) return POINTS_BEFORE_SILENT_VAV.includes(previousPoint);
  if (!isBareLetter(letter, 'י')) return false;
  const isAvSuffix =
    previousPoint === 'qamats' &&
    followingLetters.length === 1 &&
    isBareLetter(followingLetters[0], 'ו');
  return isAvSuffix || POINTS_BEFORE_SILENT_YOD.includes(previousPoint);
}

/** Returns true if `letter` is the unpointed half of a full-spelling וו or יי. */
function isDoubledLetter(letter: PointedLetter, neighbor: PointedLetter | undefined): boolean {
  const isBareVavOrYod = isBareLetter(letter, 'ו') || isBareLetter(letter, 'י');
  return isBareVavOrYod && neighbor?.base === letter.base && getVavVowel(neighbor) === null;
}

function removeDoubledLetters(letters: PointedLetter[]): PointedLetter[] {
  return letters.filter((letter, index) => {
    const next = letters[index + 1];
    if (isDoubledLetter(letter, next)) return false;
    const previous = letters[index - 1];
    return !(next && previous?.point && isDoubledLetter(letter, previous));
  });
}

/** Some texts let one dot serve as both holam and the shin dot (משֶׁה) or the sin dot (שׂנֵא). */
function restoreSharedHolam(letter: ConsonantLetter, next?: ConsonantLetter): ConsonantLetter {
  const sharesDot = next !== undefined && (letter.hasSinDot || next.hasShinDot);
  return letter.point === null && sharesDot ? { ...letter, point: 'holam' } : letter;
}

/** Removes the matres lectionis from `letters`, moving their vowels to the preceding consonants. */
export function mergeVowelLetters(letters: PointedLetter[]): ConsonantLetter[] {
  const consonants: ConsonantLetter[] = [];
  removeDoubledLetters(letters).forEach((letter, index, allLetters) => {
    const previous = consonants.at(-1);
    const followingLetters = allLetters.slice(index + 1);
    const carriesVavVowel = letter.point === null && getVavVowel(followingLetters[0]) !== null;
    const suppliedVowel = carriesVavVowel ? null : getSuppliedVowel(letter);

    if (previous === undefined && suppliedVowel === 'qubuts') {
      consonants.push({ ...letter, base: 'א', point: 'qubuts', hasVowelLetter: true });
    } else if (previous?.point === null && suppliedVowel !== null) {
      previous.point = suppliedVowel;
      previous.hasVowelLetter = true;
    } else if (
      previous?.point &&
      !carriesVavVowel &&
      isSilentAfterVowel(letter, previous.point, followingLetters)
    ) {
      previous.hasVowelLetter = true;
    } else {
      consonants.push({ ...letter, hasVowelLetter: false });
    }
  });
  return consonants.map((letter, index) => restoreSharedHolam(letter, consonants[index + 1]));
}
