import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { FormStatus } from '../../hooks/useForm';
import { hasLargeText } from '../../styles/largeText';
import { spacing } from '../../styles/spacing';
import { useT } from '../../translation/useT';
import { Banner } from '../ui/Banner';
import { Button, type ButtonProps } from '../ui/Button';
import type { FrameProps } from './Frame';
import { Screen } from './Screen';

interface FormScreenProps extends FrameProps {
  form: FormStatus;
  /** Overrides for the Save button, such as its label. */
  submit?: Partial<ButtonProps>;
  /** True when the screen explains the current failure itself. */
  hideFailure?: boolean;
  children: ReactNode;
}

// In large text, notices over the button could leave the fields no room.
const styles = StyleSheet.create({
  notices: { maxHeight: 160 },
  noticeList: { gap: spacing.s },
});

/** Fields that scroll over a pinned Save button, with the reason for a failed save. */
export function FormScreen({
  form,
  submit,
  hideFailure,
  footer,
  ...screen
}: FormScreenProps): ReactElement {
  const t = useT();
  const notices = (
    <>
      {form.failure && !hideFailure ? (
        <Banner tone="error" message={form.failure} />
      ) : null}
      {footer}
    </>
  );
  return (
    <Screen
      {...screen}
      refusals={form.refusals}
      footer={
        <>
          {hasLargeText() ? (
            <ScrollView
              style={styles.notices}
              contentContainerStyle={styles.noticeList}
              keyboardShouldPersistTaps="handled"
            >
              {notices}
            </ScrollView>
          ) : (
            notices
          )}
          <Button
            label={t('common.save')}
            busy={form.isSubmitting}
            onPress={form.submit}
            {...submit}
          />
        </>
      }
    />
  );
}
