import { useFocusEffect } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { SyncNotice } from '@/components/feedback';
import { Screen, ScrollBody, TabHeader } from '@/components/layout';
import { MembershipCard } from '@/components/profile/MembershipCard';
import { MenuGroup, MenuRow, type IconName } from '@/components/ui';
import { useAccountActions } from '@/hooks/useAccountActions';
import { useIngredientName } from '@/hooks/useIngredientName';
import { useOpenSupport } from '@/hooks/useOpenSupport';
import { useRuntime } from '@/hooks/useRuntime';
import { listBoundLabels } from '@/i18n/formatRecipe';
import { capitalizeText, joinParts } from '@/i18n/formatText';
import { preferencesAtom, roleAtom } from '@/store/atoms/account';
import type {
  ProfileRoutes,
  RootRoutes,
  ScreenProps,
} from '@/types/navigation';

export function SettingsScreen({
  navigation,
}: ScreenProps<ProfileRoutes, 'Profile'>) {
  const { t } = useTranslation();
  const role = useAtomValue(roleAtom);
  const preferences = useAtomValue(preferencesAtom);
  const excludedNames =
    preferences.excludedIngredientIds.map(useIngredientName());
  const openSupport = useOpenSupport();
  const { exportData, signOut, deleteAccount } = useAccountActions();
  useFocusEffect(useRuntime().scheduler.requestSync);

  function renderPreference(
    section: RootRoutes['Preferences']['section'],
    icon: IconName,
    summary: string,
  ) {
    return (
      <MenuRow
        icon={icon}
        label={t(`preferences.sections.${section}.title`)}
        detail={summary || t('common.none')}
        onPress={() => navigation.navigate('Preferences', { section })}
      />
    );
  }

  return (
    <Screen>
      <TabHeader title={t('tabs.ProfileTab')} />
      <ScrollBody>
        <SyncNotice />
        <MembershipCard />
        {(role === 'editor' || role === 'support') && (
          <MenuGroup title={t('profile.staff')}>
            {role === 'editor' ? (
              <MenuRow
                icon="edit-3"
                label={t('editor.title')}
                onPress={() => navigation.navigate('EditorFlow')}
              />
            ) : (
              <MenuRow
                icon="inbox"
                label={t('support.inbox')}
                onPress={() => navigation.navigate('InboxFlow')}
              />
            )}
          </MenuGroup>
        )}
        <MenuGroup title={t('profile.food')}>
          {renderPreference(
            'diet',
            'feather',
            t(`diets.${preferences.diet}.name`),
          )}
          {renderPreference(
            'exclusions',
            'slash',
            capitalizeText(excludedNames.join(', ')),
          )}
          {renderPreference(
            'household',
            'users',
            t('profile.peopleCount', { count: preferences.householdSize }),
          )}
          {renderPreference(
            'nutrients',
            'target',
            joinParts(listBoundLabels(preferences.nutrientDefaults)),
          )}
        </MenuGroup>
        <MenuGroup title={t('profile.help')}>
          <MenuRow
            icon="message-circle"
            label={t('support.contact')}
            detail={t('profile.shakeHint')}
            onPress={openSupport}
          />
          <MenuRow
            icon="info"
            label={t('about.title')}
            onPress={() => navigation.navigate('AppInfo')}
          />
        </MenuGroup>
        {role && (
          <MenuGroup title={t('profile.account')}>
            <MenuRow
              icon="key"
              label={t('profile.changePassword')}
              onPress={() => navigation.navigate('ChangePassword')}
            />
            <MenuRow
              icon="download"
              label={t('profile.export')}
              disabled={exportData.isPending}
              onPress={exportData.mutate}
            />
            <MenuRow
              icon="log-out"
              label={t('profile.signOut')}
              hasChevron={false}
              onPress={signOut.mutate}
            />
            <MenuRow
              icon="trash-2"
              label={t('profile.delete')}
              isDestructive
              disabled={deleteAccount.isPending}
              onPress={deleteAccount.mutate}
            />
          </MenuGroup>
        )}
      </ScrollBody>
    </Screen>
  );
}
