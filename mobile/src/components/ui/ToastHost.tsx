import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { Box, outlined, Row } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';

/** Clears the tab bar or a pinned footer. */
const BOTTOM_OFFSET = 88;

function toastCard({
  type,
  text1,
  text2,
  isVisible,
}: ToastConfigParams<unknown>): ReactElement | null {
  const failed = type === 'error';
  return isVisible ? (
    <Row
      role="alert"
      aria-live="polite"
      {...outlined}
      backgroundColor="input"
      borderColor="borderStrong"
      width="92%"
      maxWidth={420}
      padding="m"
    >
      <Icon
        name={failed ? 'alert-circle' : 'check-circle'}
        color={failed ? 'error' : 'success'}
      />
      <Box flex={1}>
        <Text variant="smallLabel">{text1}</Text>
        {text2 ? <Text variant="note">{text2}</Text> : null}
      </Box>
    </Row>
  ) : null;
}

const config: ToastConfig = { success: toastCard, error: toastCard };

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={bottom + BOTTOM_OFFSET}
      visibilityTime={3_000}
    />
  );
}
