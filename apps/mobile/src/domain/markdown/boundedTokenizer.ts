import { Tokenizer, type Tokens } from 'marked';

const MAX_UNMATCHED_SCAN_LENGTH = 2_000_000;

/**
 * marked scans the rest of a paragraph for each opening delimiter that is never closed, which takes
 * quadratic time. Once those scans reach a limit, this tokenizer leaves later delimiters as text.
 */
export class BoundedTokenizer extends Tokenizer {
  private unmatchedScanLength = 0;

  override emStrong(
    source: string,
    maskedSource: string,
    previousCharacter = '',
  ): Tokens.Em | Tokens.Strong | undefined {
    // An underscore inside a word opens nothing.
    if (!/^[*_]\S/.test(source) || (source[0] === '_' && /[a-z0-9]/i.test(previousCharacter)))
      return undefined;
    return this.runScan(source, () => super.emStrong(source, maskedSource, previousCharacter));
  }

  override del(
    source: string,
    maskedSource: string,
    previousCharacter = '',
  ): Tokens.Del | undefined {
    if (!/^~\S/.test(source)) return undefined;
    return this.runScan(source, () => super.del(source, maskedSource, previousCharacter));
  }

  private runScan<Token>(source: string, findToken: () => Token | undefined): Token | undefined {
    if (this.unmatchedScanLength > MAX_UNMATCHED_SCAN_LENGTH) return undefined;
    const token = findToken();
    if (!token) this.unmatchedScanLength += source.length;
    return token;
  }
}
