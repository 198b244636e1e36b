import type { ReactElement, ReactNode } from 'react';
import type { FormStatus } from '../../hooks/useForm';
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

/** Fields that scroll over a pinned Save button, with the reason for a failed save. */
export function FormScreen({
  form,
  submit,
  hideFailure,
  footer,
  ...screen
}: FormScreenProps): ReactElement {
  const t = useT();
  return (
    <Screen
      {...screen}
      refusals={form.refusals}
      footer={
        <>
          {form.failure && !hideFailure ? (
            <Banner tone="error" message={form.failure} />
          ) : null}
          {footer}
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
