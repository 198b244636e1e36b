import { memo, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box, Icon, IconButton, Row, Text } from '../../components';
import { useSchool } from '../../hooks/useSchool';
import { TOP_BAR_HEIGHT } from '../../styles/spacing';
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
      <Row height={TOP_BAR_HEIGHT} gap="xs" paddingHorizontal="xs">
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

interface HeaderProps {
  action?(props: { canGoBack: boolean }): ReactNode;
}

// A navigator asks for every header again at each move, and they seldom change.
export const TabHeader = memo(({ action }: HeaderProps): ReactElement => (
  <Bar
    title={useSchool().name}
    left={
      <Box marginLeft="m" marginRight="xs">
        <BrandMark size={28} />
      </Box>
    }
  >
    {action?.({ canGoBack: false })}
    <AreaSlot name="headerAction" />
  </Bar>
));

export const StackHeader = memo(
  ({
    title,
    onBack,
    action,
  }: HeaderProps & { title?: string; onBack?(): void }): ReactElement => {
    const t = useT();
    return (
      <Bar
        title={title}
        left={
          onBack ? (
            <IconButton
              icon="arrow-left"
              label={t('common.back')}
              onPress={onBack}
            />
          ) : (
            <Box width={8} />
          )
        }
      >
        {action?.({ canGoBack: onBack !== undefined })}
      </Bar>
    );
  },
);
