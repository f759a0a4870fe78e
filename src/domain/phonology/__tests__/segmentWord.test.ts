import { segmentWord } from '../segmentWord';

function expectUnits(word: string, expectedUnits: string): void {
  expect(segmentWord(word).join('.')).toBe(expectedUnits);
}

describe('segmentWord', () => {
  test.each([
    ['שָׁלוֹם', 'sha.lo.m'],
    ['פִּיל', 'pi.l'],
    ['פָּרָה', 'pa.ra'],
    ['כִּסֵּא', 'ki.se'],
    ['רֹאשׁ', 'ro.sh'],
    ['סוּס', 'su.s'],
    ['בֵּיצָה', 'be.tsa'],
  ])('adds no unit for a vowel letter in %s', expectUnits);

  test.each([
    ['בַּיִת', 'ba.yi.t'],
    ['כַּבַּאי', 'ka.ba.y'],
    ['נוֹי', 'no.y'],
    ['רַדְיוֹ', 'ra.d.yo'],
    ['צִיּוּר', 'tsi.yu.r'],
    ['חַיַּי', 'xa.ya.y'],
  ])('reads a consonantal yod in %s', expectUnits);

  test.each([
    ['וֶרֶד', 've.re.d'],
    ['טַוָּס', 'ta.va.s'],
    ['תָּו', 'ta.v'],
    ['מִצְווֹת', 'mi.ts.vo.t'],
    ['מִצְוֹת', 'mi.ts.vo.t'],
    ['צִוּוּי', 'tsi.vu.y'],
  ])('reads a consonantal vav in %s', expectUnits);

  test.each([
    ['עַכְשָׁיו', '?a.x.sha.v'],
    ['יָדָיו', 'ya.da.v'],
  ])('reads the suffix of %s as /av/', expectUnits);

  test.each([
    ['מְעִיל', 'me.?i.l'],
    ['נְמָלָה', 'ne.ma.la'],
    ['זְאֵב', 'ze.?e.v'],
    ['תְּדִירוּת', 'te.di.ru.t'],
    ['סוֹלְלָה', 'so.le.la'],
    ['תַּרְנְגוֹל', 'ta.r.ne.go.l'],
    ['הַיְּלָדִים', 'ha.ye.la.di.m'],
    ['נֶהְדָּר', 'ne.he.da.r'],
  ])('sounds the shva that breaks a cluster in %s', expectUnits);

  test.each([
    ['דְּבַשׁ', 'd.va.sh'],
    ['זֶבְּרָה', 'ze.b.ra'],
    ['שַׁבְּלוּל', 'sha.b.lu.l'],
    ['מֶלֶךְ', 'me.le.x'],
    ['נֵפְטְ', 'ne.f.t'],
    ['אַנְגְּלִית', '?a.n.g.li.t'],
  ])('leaves the shva silent in %s', expectUnits);

  test.each([
    ['אָזְנַיִם', '?o.z.na.yi.m'],
    ['תָּכְנִית', 'to.x.ni.t'],
    ['צָהֳרַיִם', 'tso.ho.ra.yi.m'],
    ['כׇּל', 'ko.l'],
  ])('reads a qamats qatan in %s', expectUnits);

  test.each([
    ['לָיְלָה', 'la.y.la'],
    ['שָׁמְרוּ', 'sha.m.ru'],
    ['מִתְחָרְזִים', 'mi.t.xa.r.zi.m'],
    ['מְלָפְפוֹן', 'me.la.fe.fo.n'],
    ['פָּארְק', 'pa.r.k'],
  ])('keeps /a/ for the qamats before a shva in %s', expectUnits);

  test.each([
    ['תַּפּוּחַ', 'ta.pu.?a.x'],
    ['מַטְבֵּעַ', 'ma.t.be.?a'],
    ['גָּבוֹהַּ', 'ga.vo.?a'],
  ])('reads a furtive patach in %s', expectUnits);

  test.each([
    ['כּוֹבַע', 'ko.va'],
    ['גֹּבַהּ', 'go.va'],
    ['נַעְנַע', 'na.na'],
  ])('drops a guttural without a vowel in %s', expectUnits);

  test.each([
    ['ג׳ִירָפָה', 'ji.ra.fa'],
    ['ז׳ָקֵט', 'zha.ke.t'],
    ["צִ'יפְּס", 'chi.p.s'],
  ])('reads a geresh in %s', expectUnits);

  test.each([
    ['משֶׁה', 'mo.she'],
    ['שׂנֵא', 'so.ne'],
  ])('reads a holam that shares the shin or sin dot in %s', expectUnits);

  test.each([
    ['שֻׁולְחָן', 'shu.l.xa.n'],
    ['מִטְרִייָּה', 'mi.t.ri.ya'],
    ['בִּנְיָין', 'bi.n.ya.n'],
    ['בַּרְוָוז', 'ba.r.va.z'],
  ])('ignores the extra letters of the pointed full spelling %s', expectUnits);

  test.each([
    ['שָלוֹם', 'sha.lo.m'],
    ['בַיִת', 'ba.yi.t'],
    ['חַלון', 'xa.lo.n'],
  ])('assumes the common reading of the partly pointed %s', expectUnits);

  test('reads an initial shuruk as a vowel with a glottal onset', () => {
    expectUnits('וּבָצָל', '?u.va.tsa.l');
  });

  test('applies the word-final rules to each word of a compound', () => {
    expectUnits('תַּפּוּחַ־אֲדָמָה', 'ta.pu.?a.x.?a.da.ma');
  });

  test('normalizes direction marks and presentation forms', () => {
    expectUnits(' \u200F\uFB2A\u05B8ל\uFB4Bם\u200E ', 'sha.lo.m');
  });

  test.each(['', 'train', '\u05B8'])('returns no units for %j', (text) => {
    expect(segmentWord(text)).toEqual([]);
  });
});
