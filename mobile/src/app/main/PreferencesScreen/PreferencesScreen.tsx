import { localeSchema } from '@flight-school/domain/people';
import type { ReactElement } from 'react';
import {
  Box,
  Button,
  Card,
  Fact,
  Screen,
  Segmented,
} from '../../../components';
import { useUser } from '../../../hooks/useUser';
import { signOut } from '../../../services/account/session';
import { askToConfirm } from '../../../store/confirmation';
import { usePreferences } from '../../../store/preferences';
import { useLanguage, useT } from '../../../translation/useT';
import { areas } from '../../areas';
import { AreaSlot } from '../../navigation/AreaSlot';
import type { ScreenProps } from '../../navigation/params';
import { UnlockSwitch } from './components/UnlockSwitch';

const THEMES = ['dark', 'light'] as const;

export function PreferencesScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const t = useT();
  const user = useUser();
  const language = useLanguage();
  const theme = usePreferences(state => state.theme);

  async function leave(): Promise<void> {
    const counts = await Promise.all(
      areas.map(area => area.countUnsent?.(user.id) ?? 0),
    );
    const count = counts.reduce((sum, each) => sum + each, 0);
    const agreed =
      count === 0 ||
      (await askToConfirm({
        title: t('account.unsent.title'),
        message: t('account.unsent.message', { count }),
        confirmLabel: t('account.signOut'),
        destructive: true,
      }));
    if (agreed) {
      await signOut();
    }
  }

  return (
    <Screen>
      <Card
        icon="account-outline"
        title={user.name}
        detail={t(`common.roles.${user.role}`)}
      >
        <Fact label={t('account.email')}>{user.email}</Fact>
      </Card>
      <Segmented
        label={t('account.language')}
        value={language}
        onChange={chosen => usePreferences.setState({ language: chosen })}
        options={localeSchema.options.map(value => ({
          value,
          label: t(`account.languages.${value}`),
        }))}
      />
      <Segmented
        label={t('account.theme')}
        value={theme}
        onChange={chosen => usePreferences.setState({ theme: chosen })}
        options={THEMES.map(value => ({
          value,
          label: t(`account.themes.${value}`),
        }))}
      />
      <Box gap="s">
        <Card
          icon="phone-outline"
          tone="blue"
          title={t('account.phone')}
          detail={user.phone ?? t('common.none')}
          onPress={() => navigation.navigate('Phone')}
        />
        <Card
          icon="key-outline"
          tone="violet"
          title={t(
            user.hasPassword
              ? 'account.password.change'
              : 'account.password.set',
          )}
          onPress={() => navigation.navigate('Password')}
        />
        <UnlockSwitch />
      </Box>
      <AreaSlot name="settingsSection" />
      <Button
        variant="quiet"
        icon="logout"
        label={t('account.signOut')}
        onPress={leave}
      />
    </Screen>
  );
}
