import type { PublishBlocker, RecipeUsage } from '@domain/editor/types';
import { i18n } from '@/i18n';

function formatBulletList(heading: string, items: string[]): string {
  return [heading, ...items.map(item => `• ${item}`)].join('\n');
}

export function describeBlockers(blockers: PublishBlocker[]): string {
  return formatBulletList(
    i18n.t('editor.blockersHeading'),
    blockers.map(({ code, subject }) =>
      i18n.t(`editor.blockers.${code}`, { subject }),
    ),
  );
}

export function describeUsage(usage: RecipeUsage): string {
  return formatBulletList(i18n.t('editor.archiveRecipeMessage'), [
    ...usage.themedPlanTitles.map(title =>
      i18n.t('editor.usedInPlan', { title }),
    ),
    ...usage.articleTitles.map(title =>
      i18n.t('editor.usedInArticle', { title }),
    ),
    i18n.t('editor.saveCount', { count: usage.saveCount }),
    i18n.t('editor.plannedCount', { count: usage.plannedMealCount }),
  ]);
}
