import { memo, type ReactElement, type ReactNode } from 'react';
import { type TextStyle, View } from 'react-native';
import { type MarkedStyles, Renderer, useMarkdown } from 'react-native-marked';

import { radii, spacing, textVariants } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

/**
 * Loads no image and opens no link: text in a note can make a model put other note text into a URL.
 * The base class already shows HTML as text.
 */
class TextOnlyRenderer extends Renderer {
  override image(): ReactNode {
    return null;
  }

  override linkImage(): ReactNode {
    return null;
  }

  override link(children: string | ReactNode[], _href: string, styles?: TextStyle): ReactNode {
    return this.text(children, styles);
  }
}

export const ModelMarkdown = memo(function ModelMarkdown({ text }: { text: string }): ReactElement {
  const { colours } = useAppTheme();
  const blocks = useMarkdown(text, {
    // A new renderer restarts its keys, so streamed text updates the views instead of remounting them.
    renderer: new TextOnlyRenderer(),
    styles: MARKDOWN_STYLES,
    theme: {
      colors: {
        text: colours.text,
        link: colours.text,
        code: colours.fill,
        border: colours.separator,
      },
    },
  });
  return <View>{blocks}</View>;
});

const HEADING_STYLE: TextStyle = {
  ...textVariants.header,
  marginTop: spacing.md,
  marginBottom: 0,
  paddingBottom: 0,
  borderBottomWidth: 0,
};

const MARKDOWN_STYLES: MarkedStyles = {
  paragraph: { paddingVertical: spacing.xs },
  strong: { fontWeight: '600' },
  link: { fontStyle: 'normal' },
  codespan: { fontStyle: 'normal', fontWeight: '400' },
  code: { padding: spacing.md, borderRadius: radii.xs },
  h1: HEADING_STYLE,
  h2: HEADING_STYLE,
  h3: HEADING_STYLE,
  h4: HEADING_STYLE,
};
