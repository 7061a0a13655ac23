import { Text } from 'react-native';

import type { HtmlViewProps } from '../src/platform/htmlView';

export function FakeHtmlView({ html, title }: HtmlViewProps) {
  return <Text aria-label={title}>{html}</Text>;
}
