import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hasLargeText } from '../../styles/largeText';
import type { Tone } from '../../styles/palette';
import { spacing } from '../../styles/spacing';
import { useT } from '../../translation/useT';
import { Box, outlined, Row } from '../ui/Box';
import { Button, IconButton, type ButtonProps } from '../ui/Button';
import { IconTile, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface DialogProps {
  title: string;
  onClose(): void;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Equal buttons at the foot. Without any, the dialog gets a close button. */
  actions?: readonly ButtonProps[];
  /** False when the content scrolls by itself. */
  scroll?: boolean;
  /** Content from edge to edge, so that a month's days fit a thumb on a small phone. */
  wide?: boolean;
  children?: ReactNode;
}

// iOS cannot present a dialog while the last one is still fading out.
const ANIMATION = Platform.OS === 'ios' ? 'none' : 'fade';

const MAX_WIDTH = 344;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { gap: spacing.l },
  wide: { marginHorizontal: -spacing.l },
});

/** Open while it is mounted: `{open && <Dialog … />}`. */
export function Dialog({
  title,
  onClose,
  message,
  icon,
  tone,
  actions,
  scroll = true,
  wide,
  children,
}: DialogProps): ReactElement {
  const t = useT();
  const { top, bottom } = useSafeAreaInsets();
  const stacked = hasLargeText();
  // A keyboard left open by the form beneath would cover the dialog's foot.
  useEffect(() => Keyboard.dismiss(), []);
  const textAlign = actions ? 'center' : 'left';
  const body = (
    <>
      {message ? (
        <Text variant="note" textAlign={textAlign}>
          {message}
        </Text>
      ) : null}
      {children}
    </>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={ANIMATION}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Box
        flex={1}
        backgroundColor="scrim"
        style={{ paddingTop: top, paddingBottom: bottom }}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Box
            flex={1}
            alignItems="center"
            justifyContent="center"
            paddingVertical="m"
            paddingHorizontal={wide ? 'xs' : 'm'}
          >
            <Pressable
              accessible={false}
              tabIndex={-1}
              style={StyleSheet.absoluteFill}
              onPress={onClose}
            />
            <Box
              {...outlined}
              width="100%"
              maxWidth={MAX_WIDTH}
              maxHeight="100%"
              padding="l"
              gap="m"
            >
              {icon && (
                <Box alignItems="center">
                  <IconTile round name={icon} tone={tone} size={52} />
                </Box>
              )}
              <Row>
                <Text
                  role="heading"
                  aria-level={2}
                  variant="heading"
                  textAlign={textAlign}
                  flex={1}
                  maxFontSizeMultiplier={1.4}
                >
                  {title}
                </Text>
                {!actions && (
                  <IconButton
                    icon="close"
                    color="muted"
                    label={t('common.close')}
                    onPress={onClose}
                  />
                )}
              </Row>
              {scroll && (message || children) ? (
                <ScrollView
                  style={wide && styles.wide}
                  contentContainerStyle={styles.body}
                  keyboardShouldPersistTaps="handled"
                >
                  {body}
                </ScrollView>
              ) : (
                body
              )}
              {actions && (
                <Box
                  flexDirection={stacked ? 'column-reverse' : 'row'}
                  gap="s"
                  marginTop="s"
                >
                  {actions.map(action => (
                    <Button key={action.label} grow={!stacked} {...action} />
                  ))}
                </Box>
              )}
            </Box>
          </Box>
        </KeyboardAvoidingView>
      </Box>
    </Modal>
  );
}
