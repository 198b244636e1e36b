import type { BottomTabHeaderProps } from '@react-navigation/bottom-tabs';
import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box, Icon, IconButton, Row, Text } from '../../components';
import { useSchool } from '../../hooks/useSchool';
import { HEADER_HEIGHT } from '../../styles/spacing';
import { useT } from '../../translation/useT';
import { AreaSlot } from './AreaSlot';

function Bar({
  left,
  title,
  children,
}: {
  left: ReactNode;
  title?: string;
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Box
      backgroundColor="bar"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <Row height={HEADER_HEIGHT} gap="xs" paddingHorizontal="xs">
        {left}
        <Text
          role="heading"
          variant="heading"
          flex={1}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {children}
      </Row>
    </Box>
  );
}

export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Box
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius={size > 40 ? 'card' : 'control'}
      backgroundColor="accentFill"
    >
      <Icon name="airplane" size={Math.round(size * 0.62)} color="onFill" />
    </Box>
  );
}

export function TabHeader({ options }: BottomTabHeaderProps): ReactElement {
  return (
    <Bar
      title={useSchool().name}
      left={
        <Box marginLeft="m" marginRight="xs">
          <BrandMark size={28} />
        </Box>
      }
    >
      {options.headerRight?.({ canGoBack: false })}
      <AreaSlot name="headerAction" />
    </Bar>
  );
}

export function StackHeader({
  options,
  navigation,
  back,
}: NativeStackHeaderProps): ReactElement {
  const t = useT();
  const { headerTitle, title } = options;
  return (
    <Bar
      title={typeof headerTitle === 'string' ? headerTitle : title}
      left={
        back ? (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        ) : (
          <Box width={8} />
        )
      }
    >
      {options.headerRight?.({ canGoBack: back !== undefined })}
    </Bar>
  );
}
