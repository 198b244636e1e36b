import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box, Button, Screen, Text } from '../../../components';
import { useSchool } from '../../../hooks/useSchool';
import { useT } from '../../../translation/useT';
import { BrandMark } from '../../navigation/Header';
import type { ScreenProps } from '../../navigation/params';
import { DemoSignIns } from './components/DemoSignIns';

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const t = useT();
  const { name, demo } = useSchool();
  return (
    <Box flex={1} style={{ paddingTop: useSafeAreaInsets().top }}>
      <Screen
        footer={
          <>
            <Button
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
        {demo && <DemoSignIns demo={demo} />}
      </Screen>
    </Box>
  );
}
