import {
  BoldBridge,
  type BridgeExtension,
  BulletListBridge,
  CodeBridge,
  CoreBridge,
  editorHtml,
  HardBreakBridge,
  HeadingBridge,
  HistoryBridge,
  ItalicBridge,
  LinkBridge,
  OrderedListBridge,
  PlaceholderBridge,
  StrikeBridge,
  UnderlineBridge,
} from '@10play/tentap-editor';

import type { EditorAppearance } from '../platform/richTextEditor';

/** tentap embeds this in a single-quoted script, so it must not contain an ASCII apostrophe. */
const PLACEHOLDER = 'Start writing…';

/** The nodes and marks here must match `domain/richText/richTextSchema.ts`. */
export function createEditorExtensions(appearance: EditorAppearance): BridgeExtension[] {
  return [
    CoreBridge.configureCSS(buildEditorCss(appearance)),
    HeadingBridge.configureExtension({ levels: [1, 2, 3] }),
    PlaceholderBridge.configureExtension({ placeholder: PLACEHOLDER }).configureCSS(''),
    // Text typed after a link is not part of it.
    LinkBridge.extendExtension({ inclusive: false }),
    BoldBridge,
    ItalicBridge,
    UnderlineBridge,
    StrikeBridge,
    CodeBridge,
    BulletListBridge,
    OrderedListBridge,
    HardBreakBridge,
    HistoryBridge,
  ];
}

/**
 * tentap's page reads its list of extensions while it loads, and Android can inject that list
 * later. The page would then query extensions that it lacks, and never report a format state.
 */
export function buildEditorHtml(extensions: BridgeExtension[]): string {
  const names = JSON.stringify(extensions.map(({ name }) => name));
  return (editorHtml as string).replace(
    '</title>',
    `</title><script>window.whiteListBridgeExtensions = ${names}</script>`,
  );
}

/** The padding is `!important`, because tentap sets an inline bottom padding of 0 on Android. */
export function buildEditorCss({
  textColour,
  secondaryColour,
  accentColour,
  fontSize,
  horizontalPadding,
}: EditorAppearance): string {
  return `
    html, body { background: transparent; -webkit-text-size-adjust: none; }
    .ProseMirror {
      box-sizing: border-box;
      padding: 4px ${horizontalPadding}px 32px !important;
      color: ${textColour};
      caret-color: ${accentColour};
      font: ${fontSize}px/1.5 -apple-system, Roboto, sans-serif;
      overflow-wrap: anywhere;
    }
    p, ul, ol { margin: 0 0 0.35em; }
    ul, ol { padding-left: 1.4em; }
    li p, li ul, li ol { margin-bottom: 0.1em; }
    h1, h2, h3 { margin: 0.7em 0 0.25em; line-height: 1.25; letter-spacing: -0.01em; }
    h1 { font-size: 1.41em; }
    h2 { font-size: 1.2em; }
    h3 { font-size: 1.06em; font-weight: 600; }
    .ProseMirror > :first-child { margin-top: 0; }
    a { color: inherit; text-decoration-color: ${accentColour}; text-underline-offset: 0.15em; text-decoration-thickness: 0.1em; }
    code { padding: 0.1em 0.3em; border-radius: 4px; background: rgba(127, 127, 127, 0.18); font-size: 0.9em; }
    .highlight-background { background-color: rgba(127, 127, 127, 0.3) !important; }
    .is-editor-empty:first-child::before {
      content: attr(data-placeholder);
      float: left;
      height: 0;
      color: ${secondaryColour};
      pointer-events: none;
    }`;
}
