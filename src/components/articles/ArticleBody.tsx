import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';
import type { Article } from '@domain/articles/types';
import { Column } from '@/components/layout';
import { AppText, Heading } from '@/components/ui';
import { createStylesHook, fonts, spacing, textStyles } from '@/theme';

// A remote image would tell its host who reads the article.
const RULES: RenderRules = { image: () => null };

export function ArticleBody({
  article,
}: {
  article: Pick<Article, 'title' | 'summary' | 'body'>;
}) {
  const styles = useStyles();
  const navigation = useNavigation();

  function openLink(url: string) {
    if (/^https?:\/\//i.test(url)) {
      navigation.navigate('WebPage', { url });
    }
    // Returning true would also hand the address to the operating system.
    return false;
  }

  return (
    <Column gap="sm">
      <Heading variant="title">{article.title}</Heading>
      <AppText color="quietText">{article.summary}</AppText>
      <Markdown rules={RULES} style={styles} onLinkPress={openLink}>
        {article.body}
      </Markdown>
    </Column>
  );
}

const useStyles = createStylesHook(colors => {
  const heading = { ...textStyles.heading, marginTop: spacing.lg };
  const panel = {
    borderColor: colors.line,
    backgroundColor: colors.quietSurface,
  };
  return StyleSheet.create({
    body: { ...textStyles.body, lineHeight: 25, color: colors.text },
    heading1: heading,
    heading2: heading,
    heading3: { ...heading, ...textStyles.strong },
    paragraph: { marginTop: spacing.sm, marginBottom: spacing.sm },
    list_item: { marginVertical: spacing.xs },
    strong: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
    em: { fontFamily: fonts.italic, fontStyle: 'normal' },
    link: { color: colors.brand },
    hr: { backgroundColor: colors.line },
    blockquote: panel,
    code_inline: panel,
    code_block: panel,
    fence: panel,
  });
});
