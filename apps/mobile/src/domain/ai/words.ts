import { normalizeSearchText } from '../search/searchText';

/** Thai, kana, Han and Hangul, whose words or particles are not separated by spaces. */
const UNSPACED_CHARACTERS = '\\u0e00-\\u0e7f\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af';
const UNSPACED_RUN = new RegExp(`([${UNSPACED_CHARACTERS}]+)`);
const WORD = /[\p{L}\p{N}\p{M}]+/gu;
const CONTRACTION_SUFFIX = /'(?:s|t|d|m|ll|re|ve)\b/g;

const STOP_WORDS = new Set(
  parseWordList(`a about above after again against all also am an and any are aren as at be because
  been before being below between both but by can could couldn did didn do does doesn doing don down
  during each else ever few for from further had hadn has hasn have haven having he her here hers him
  his how i if in into is isn it its just let me might mine more most must my myself no nor not now of
  off on once only or other our ours out over own same shall she should shouldn so some such than that
  the their them then there these they this those through to too under until up us very was wasn we
  were weren what when where which while who whom whose why will with would wouldn yet you your yours
  el la los las un una que de del en es por para con mi cual cuando donde como le les des du une est
  et ou quel quelle quand je mon der das ein eine ist und ich wann wo wie mein meine`),
);

export function parseWordList(list: string): string[] {
  return list.trim().split(/\s+/);
}

/** Returns normalized words. Text in a script without spaces gives overlapping pairs of characters. */
export function extractWords(text: string): string[] {
  const normalizedText = normalizeSearchText(text).replace(CONTRACTION_SUFFIX, '');
  const words: string[] = normalizedText.match(WORD) ?? [];
  if (!isUnspacedScript(normalizedText)) return words;
  return words
    .flatMap((word) => word.split(UNSPACED_RUN).filter((run) => run !== ''))
    .flatMap((run) => (isUnspacedScript(run) ? splitIntoBigrams(run) : run));
}

export function extractContentWords(text: string): string[] {
  return extractWords(text).filter((word) => !STOP_WORDS.has(word));
}

export function isUnspacedScript(text: string): boolean {
  return UNSPACED_RUN.test(text);
}

function splitIntoBigrams(run: string): string[] {
  return Array.from({ length: Math.max(1, run.length - 1) }, (_, index) =>
    run.slice(index, index + 2),
  );
}
