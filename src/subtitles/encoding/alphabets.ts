export interface Alphabet {
  /** ISO 639-1 codes. */
  languages: readonly string[];
  /** Legacy encodings, most common first. */
  encodings: readonly string[];
  /** Non-ASCII lowercase letters, most frequent first. Large scripts list only frequent characters. */
  letters: string;
}

export const DEFAULT_CODE_PAGE = 'windows-1252';

const WESTERN = [DEFAULT_CODE_PAGE];
const CENTRAL = ['windows-1250', 'iso-8859-2'];
const BALTIC = ['windows-1257'];
const CYRILLIC = ['windows-1251'];

// prettier-ignore
const ROWS: [languages: string, encodings: string[], letters: string][] = [
  ['en fr', WESTERN, 'éàèêçôîùûâœïë'],
  ['es gl eu', WESTERN, 'áíéóñúü'],
  ['pt', WESTERN, 'ãéáçêíóúõàâô'],
  ['it ca', WESTERN, 'èàòìùéíóçúï'],
  ['de', WESTERN, 'üäßö'],
  ['nl af sq', WESTERN, 'ëéçïèó'],
  ['sv fi', WESTERN, 'äåöé'],
  ['da no nb nn', WESTERN, 'åøæé'],
  ['is fo', WESTERN, 'ðáíþéóæöúýø'],
  ['pl', CENTRAL, 'łężąśćóńź'],
  ['cs', CENTRAL, 'íáěžéřšýčůďťňúó'],
  ['sk', CENTRAL, 'áíčžťéýšúľôďňóäĺŕ'],
  ['hu', CENTRAL, 'éáöóőíüúű'],
  ['hr bs sr sl', CENTRAL, 'ščćžđ'],
  ['ro', CENTRAL, 'ăşţîâ'],
  ['tr az', ['windows-1254'], 'ıüşçğöâİ'],
  ['lt', BALTIC, 'šėąžįųūčę'],
  ['lv', BALTIC, 'āēīšūņļžķčģ'],
  ['et', BALTIC, 'äõüöšž'],
  ['vi', ['windows-1258'], '\u0301\u0323\u0300ôđêưàơ\u0309âáó\u0303ăíúùéè'],
  ['ru', [...CYRILLIC, 'koi8-r', 'ibm866', 'iso-8859-5'], 'оеатнисвлрмдукяпьычбзгжйшхюэщцфёъ'],
  ['uk be', [...CYRILLIC, 'koi8-u'], 'оаеинтівмрсдулкяпзьбчжгйщхцшюєїыўэфёґ'],
  ['bg', CYRILLIC, 'аеотинсрдвмклпзъгябчщушжхйцфюь'],
  ['sr mk', CYRILLIC, 'аеоинтсрдмувјклпзшгбчћжцњљќхфђѓџѕ'],
  ['el', ['windows-1253', 'iso-8859-7'], 'αετονισμρπκυάίέςλόηγήδθωχύώφβξζψϊΐϋ'],
  ['he yi', ['windows-1255'], 'יוהאלתמשרנבכםדעחזקפסגןטךצףץ'],
  ['ar', ['windows-1256', 'iso-8859-6'], 'النيمهتوأركبعدسفقةحذجإىخشطصزضغثءظئآؤ'],
  ['fa ur', ['windows-1256'], 'اينهرمودتبسکشلخزفگكقجآعچحپطصغےضظذںئثھ'],
  ['th', ['windows-874'], 'า่นอ้เมรักงยีวดทไลคะิบหตแจสขป็พชูใืุ์ำโึถผญซธฉณฟศษภ๊ๆฮฝ๋'],
  ['zh', ['gbk'], '的我，你是了不。们这一他么在有个好来人那要会就什没到说吗为想能上去道她很看可知得过吧还对里以都事子生时样也和下真现做大啊怎出点起天把开让给但谢着只些如家后儿多意别'],
  ['zh', ['big5'], '的我，你是了不。們這一他麼在有個好來人那要會就什沒到說嗎為想能上去道她很看可知得過吧還對裡以都事子生時樣也和下真現做大啊怎出點起天把開讓給但謝著只些如家後兒多意別'],
  ['ja', ['shift_jis', 'euc-jp'], 'いのなたてっ、。しかはんにだでるとうがすまこもらあれをよりくそおさけーきどちねわンえつせめやスルトイラリクッアドシレタマジロカフコブメニナ'],
  ['ko', ['euc-kr'], '이다어그는가지요고에하아나을해은거게도리니서야한내사의있기로들를자라시면만네안했수말마없일대'],
];

export const ALPHABETS: readonly Alphabet[] = ROWS.map(
  ([languages, encodings, letters]) => ({
    languages: languages.split(' '),
    encodings,
    letters,
  }),
);
