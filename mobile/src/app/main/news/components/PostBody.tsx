import { isOpenableLink } from '@flight-school/domain/news';
import type { ReactElement, ReactNode } from 'react';
import { Linking, Text } from 'react-native';
import Markdown, {
  MarkdownIt,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';
import { useStyles } from '../../../../styles/useStyles';
import { showError } from '../../../../utils/toast';
import { postBodyStyles } from '../styles/PostBody.styles';

const parser = MarkdownIt({ html: false, linkify: true });
// Any other address stays text.
parser.validateLink = isOpenableLink;

function Link({
  url,
  children,
}: {
  url: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Text
      role="link"
      style={useStyles(postBodyStyles).link}
      onPress={() =>
        isOpenableLink(url) && Linking.openURL(url).catch(showError)
      }
    >
      {children}
    </Text>
  );
}

const link: RenderFunction = ({ key, attributes }, children) => (
  <Link key={key} url={attributes.href}>
    {children}
  </Link>
);

const rules: RenderRules = {
  link,
  blocklink: link,
  // Loading a picture would tell its host who reads the post, and when.
  image: ({ key, attributes }) => (
    <Link key={key} url={attributes.src}>
      {attributes.alt || attributes.src}
    </Link>
  ),
};

export function PostBody({ markdown }: { markdown: string }): ReactElement {
  return (
    <Markdown
      markdownit={parser}
      rules={rules}
      style={useStyles(postBodyStyles)}
    >
      {markdown}
    </Markdown>
  );
}
