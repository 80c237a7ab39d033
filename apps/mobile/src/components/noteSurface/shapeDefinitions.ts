import type { NoteShape } from '../../domain/note/noteStyle';
import { type PathLayer, type Size, traceRoundedRectangle } from './pathGeometry';
import {
  decorateFoldedCorner,
  decorateFrostedGlass,
  decoratePerforatedPaper,
  decoratePostageStamp,
  decorateSpiralNotebook,
  decorateStickyNote,
  decorateTicket,
  decorateWashiTape,
  GLASS_RADIUS,
} from './shapeDecorations';
import {
  BUBBLE_TAIL_HEIGHT,
  FOLD_SIZE,
  TICKET_STUB_HEIGHT,
  traceFoldedCorner,
  tracePerforatedPaper,
  tracePostageStamp,
  traceSpeechBubble,
  traceStickyNote,
  traceTicket,
  traceTornEdge,
} from './shapeOutlines';

export const DEFAULT_CONTENT_INSET = 14;

interface ShapeDefinition {
  traceOutline: (size: Size) => string;
  buildDecoration?: (size: Size) => PathLayer[];
  /** The sides that need more than `DEFAULT_CONTENT_INSET` to keep text off the decoration. */
  contentInsets?: Partial<
    Record<'paddingTop' | 'paddingRight' | 'paddingBottom' | 'paddingLeft', number>
  >;
}

export const SHAPE_DEFINITIONS: Record<NoteShape, ShapeDefinition> = {
  rounded: { traceOutline: (size) => traceRoundedRectangle(size, 16) },
  square: { traceOutline: (size) => traceRoundedRectangle(size, 1) },
  stickyNote: {
    traceOutline: traceStickyNote,
    buildDecoration: decorateStickyNote,
    contentInsets: { paddingTop: 22, paddingBottom: 22 },
  },
  perforatedPaper: {
    traceOutline: tracePerforatedPaper,
    buildDecoration: decoratePerforatedPaper,
    contentInsets: { paddingTop: 24 },
  },
  frostedGlass: {
    traceOutline: (size) => traceRoundedRectangle(size, GLASS_RADIUS),
    buildDecoration: decorateFrostedGlass,
  },
  washiTape: {
    traceOutline: (size) => traceRoundedRectangle(size, 4),
    buildDecoration: decorateWashiTape,
    contentInsets: { paddingTop: 22 },
  },
  foldedCorner: {
    traceOutline: traceFoldedCorner,
    buildDecoration: decorateFoldedCorner,
    contentInsets: { paddingRight: FOLD_SIZE + 2 },
  },
  tornEdge: { traceOutline: traceTornEdge, contentInsets: { paddingBottom: 22 } },
  ticket: {
    traceOutline: traceTicket,
    buildDecoration: decorateTicket,
    contentInsets: { paddingBottom: TICKET_STUB_HEIGHT + 12 },
  },
  indexCard: { traceOutline: (size) => traceRoundedRectangle(size, 4) },
  spiralNotebook: {
    traceOutline: (size) => traceRoundedRectangle(size, 8),
    buildDecoration: decorateSpiralNotebook,
    contentInsets: { paddingLeft: 25 },
  },
  speechBubble: {
    traceOutline: traceSpeechBubble,
    contentInsets: { paddingBottom: BUBBLE_TAIL_HEIGHT + DEFAULT_CONTENT_INSET },
  },
  postageStamp: {
    traceOutline: tracePostageStamp,
    buildDecoration: decoratePostageStamp,
    contentInsets: { paddingTop: 18, paddingRight: 18, paddingBottom: 18, paddingLeft: 18 },
  },
};
