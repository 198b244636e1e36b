import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, Box, Button, Screen, Text } from '../../../components';
import { useSchool } from '../../../hooks/useSchool';
import { useSession } from '../../../store/session';
import { useT } from '../../../translation/useT';
import { BrandMark } from '../../navigation/Header';
import type { ScreenProps } from '../../navigation/params';
import { DemoSignIns } from './components/DemoSignIns';
import { UnlockCard } from './components/UnlockCard';

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const t = useT();
  const { name, demo } = useSchool();
  const locked = useSession(state => state.status === 'locked');
  const expired = useSession(state => state.expired);
  return (
    <Box flex={1} style={{ paddingTop: useSafeAreaInsets().top }}>
      <Screen
        footer={
          <>
            <Button
              variant={locked ? 'quiet' : 'primary'}
              label={t('account.signIn')}
              onPress={() => navigation.navigate('SignIn')}
            />
            <Button
              variant="quiet"
              label={t('account.welcome.intro')}
              onPress={() => navigation.navigate('IntroFlight')}
            />
          </>
        }
      >
        <Box flexGrow={1} justifyContent="center" gap="m">
          <BrandMark size={56} />
          <Text role="heading" variant="display">
            {name}
          </Text>
          <Text color="muted">{t('account.welcome.tagline')}</Text>
        </Box>
        {expired && (
          <Banner tone="warning" message={t('common.errors.unauthorized')} />
        )}
        {locked && <UnlockCard />}
        {demo && <DemoSignIns demo={demo} />}
      </Screen>
    </Box>
  );
}
