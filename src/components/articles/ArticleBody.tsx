import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';
import type { ArticleView } from '@domain/articles/types';
import { normalizeWebAddress } from '@domain/parsing/normalizeUrl';
import { Column } from '@/components/layout';
import { RecipeListCard } from '@/components/recipe/RecipeListCard';
import { AppText, Heading } from '@/components/ui';
import {
  createStylesHook,
  fonts,
  getMaxFontScale,
  spacing,
  textStyles,
} from '@/theme';

const RULES: RenderRules = {
  // A remote image would tell its host who reads the article.
  image: () => null,
  // Nested text inherits the limit.
  textgroup: (node, children, parents) => (
    <Text
      key={node.key}
      maxFontSizeMultiplier={getMaxFontScale(
        parents.some(({ type }) => type.startsWith('heading'))
          ? 'heading'
          : 'body',
      )}>
      {children}
    </Text>
  ),
};

export function ArticleBody({
  article,
}: {
  article: Pick<ArticleView, 'title' | 'summary' | 'body' | 'linkedRecipes'>;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  function openLink(address: string) {
    const url = normalizeWebAddress(address);
    if (url) {
      navigation.navigate('WebPage', { url });
    }
    // Returning true would also hand the address to the operating system.
    return false;
  }

  return (
    <Column gap="md">
      <Heading variant="title">{article.title}</Heading>
      <AppText color="quietText">{article.summary}</AppText>
      <Markdown rules={RULES} style={styles} onLinkPress={openLink}>
        {article.body}
      </Markdown>
      {article.linkedRecipes.length > 0 && (
        <Heading>{t('articles.linkedRecipes')}</Heading>
      )}
      {article.linkedRecipes.map(recipe => (
        <RecipeListCard key={recipe.id} recipe={recipe} />
      ))}
    </Column>
  );
}

const useStyles = createStylesHook(colors => {
  const heading = { ...textStyles.heading, marginTop: spacing.lg };
  const panel = {
    borderColor: colors.line,
    backgroundColor: colors.quietSurface,
  };
  const block = { ...panel, marginVertical: spacing.sm };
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
    hr: { marginVertical: spacing.md, backgroundColor: colors.outline },
    table: block,
    tr: { borderColor: colors.line },
    blockquote: block,
    code_inline: { ...panel, padding: 0 },
    code_block: block,
    fence: block,
  });
});
