import { buildNote } from '../../../test/support/builders';
import { createDocument, createParagraph } from '../richText/richText';
import { formatNoteAsText } from './formatNoteAsText';

test('writes a checklist with its boxes', () => {
  expect(formatNoteAsText(buildNote({ title: 'Shop', items: ['eggs', '[x] tea'] }))).toBe(
    'Shop\n\n- [ ] eggs\n- [x] tea',
  );
});

test('numbers an ordered list from its start', () => {
  const content = ['mix', 'bake'].map((text) => ({
    type: 'listItem',
    content: [createParagraph(text)],
  }));
  const body = createDocument([{ type: 'orderedList', attrs: { start: 3 }, content }]);
  expect(formatNoteAsText(buildNote({ body }))).toBe('3. mix\n4. bake');
});
