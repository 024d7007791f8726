import type { PublishBlocker, RecipeUsage } from '@domain/editor/types';
import type { ContentStatus } from '@domain/recipes/types';
import { i18n } from '@/i18n';
import type { Confirmation } from '@/store/atoms/overlays';

function formatBulletList(heading: string, items: (string | false)[]): string {
  return [heading, ...items.filter(Boolean).map(item => `• ${item}`)].join(
    '\n',
  );
}

export function describeBlockers(blockers: PublishBlocker[]): string {
  return formatBulletList(
    i18n.t('editor.blockersHeading'),
    blockers.map(({ code, subject }) =>
      i18n.t(`editor.blockers.${code}`, { subject }),
    ),
  );
}

function describeUsage(usage: RecipeUsage): string {
  return formatBulletList(i18n.t('editor.archiveRecipeMessage'), [
    ...usage.themedPlanTitles.map(title =>
      i18n.t('editor.usedInPlan', { title }),
    ),
    ...usage.articleTitles.map(title =>
      i18n.t('editor.usedInArticle', { title }),
    ),
    usage.saveCount > 0 &&
      i18n.t('editor.saveCount', { count: usage.saveCount }),
    usage.plannedMealCount > 0 &&
      i18n.t('editor.plannedCount', { count: usage.plannedMealCount }),
  ]);
}

function describeRemoval(confirmLabel: string, message: string): Confirmation {
  return {
    title: `${confirmLabel}?`,
    message,
    confirmLabel,
    isDestructive: true,
  };
}

/** Only a recipe has `usage`. */
export function describeArchiving(usage?: RecipeUsage): Confirmation {
  return describeRemoval(
    i18n.t('editor.archive'),
    usage ? describeUsage(usage) : i18n.t('editor.archiveMessage'),
  );
}

export function getDiscardLabel(status: ContentStatus): string {
  return status === 'draft'
    ? i18n.t('editor.deleteDraft')
    : i18n.t('editor.discardChanges');
}

export function describeDiscarding(status: ContentStatus): Confirmation {
  return describeRemoval(
    getDiscardLabel(status),
    i18n.t('editor.irreversible'),
  );
}

export function describeIngredientChange(): Confirmation {
  return {
    title: i18n.t('editor.foodChangeTitle'),
    message: i18n.t('editor.foodChangeMessage'),
    confirmLabel: i18n.t('editor.foodChangeConfirm'),
  };
}

interface Conflict {
  /** Undefined when the other editor deleted the draft. */
  theirStatus: ContentStatus | undefined;
  ourStatus: ContentStatus | undefined;
  overlaps: { ours: unknown; theirs: unknown }[];
}

const MAX_QUOTED_LENGTH = 150;

function isQuotable(value: unknown): boolean {
  return typeof value !== 'object' && String(value).length <= MAX_QUOTED_LENGTH;
}

export function describeConflict({
  theirStatus,
  ourStatus,
  overlaps,
}: Conflict): Confirmation {
  const editedKind = overlaps.length > 0 ? 'copy' : 'merge';
  const kind = theirStatus ? editedKind : 'deleted';
  const details = theirStatus
    ? [
        theirStatus !== ourStatus &&
          i18n.t('editor.statusChanged', {
            status: i18n.t(`editor.statuses.${theirStatus}`),
          }),
        ...overlaps.map(
          values =>
            isQuotable(values.theirs) &&
            isQuotable(values.ours) &&
            i18n.t('editor.overlap', values),
        ),
      ]
    : [];
  return {
    title: i18n.t('editor.conflictTitle'),
    message: formatBulletList(
      i18n.t(`editor.conflicts.${kind}.message`),
      details,
    ),
    confirmLabel: i18n.t(`editor.conflicts.${kind}.action`),
    cancelLabel: i18n.t('common.keepEditing'),
  };
}
