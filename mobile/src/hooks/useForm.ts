import { useNavigation } from '@react-navigation/native';
import { useFormik, type FormikErrors } from 'formik';
import { t } from 'i18next';
import { useRef, useState } from 'react';
import type { z } from 'zod';
import { useSession } from '../store/session';
import { errorText, issueText } from '../translation/messages';
import { showError } from '../utils/toast';
import { useDraft } from './useDraft';
import { useInterruptedForm } from './useInterruptedForm';
import { useLeaveGuard } from './useLeaveGuard';

interface FormOptions<Values, Input> {
  initial: Values;
  /** The domain schema that the server checks too. */
  schema: z.ZodType<Input>;
  /** Maps the fields to the schema's shape, where the two differ. */
  toInput?(values: Values): unknown;
  /** Saves, then navigates. If it throws, the form shows why and keeps its values. */
  onSubmit(input: Input, values: Values): unknown;
  /** A name under which unsaved values wait on the device. */
  draft?: string;
  /** False lets the user leave unsaved values without a question. */
  guard?: boolean;
}

/** The props that tie any field to a form. */
export interface Binding<Value> {
  value: Value;
  onChange(value: Value): void;
  error?: string;
}

export interface FormStatus {
  submit(): void;
  isSubmitting: boolean;
  /** What the last save threw. */
  error: unknown;
  /** Why the form is not saved, in words. */
  failure: string | null;
  /** The saves that have failed in a row; 0 during a save. */
  refusals: number;
}

export interface Form<Values> extends FormStatus {
  values: Values;
  dirty: boolean;
  /** Show no fields meanwhile: a stored draft may be about to replace `initial`. */
  isRestoring: boolean;
  field<Name extends keyof Values & string>(name: Name): Binding<Values[Name]>;
  set(changes: Partial<Values>): void;
}

export function useForm<Values extends object, Input>({
  initial,
  schema,
  toInput = values => values,
  onSubmit,
  draft,
  guard = !draft,
}: FormOptions<Values, Input>): Form<Values> {
  const navigation = useNavigation();
  const [error, setError] = useState<unknown>(null);
  const saving = useRef(false);

  function validate(values: Values): FormikErrors<Values> {
    const result = schema.safeParse(toInput(values), { reportInput: true });
    const errors: Record<string, string> = {};
    for (const issue of result.error?.issues ?? []) {
      errors[String(issue.path[0] ?? '')] ??= issueText(issue);
    }
    return errors as FormikErrors<Values>;
  }

  const formik = useFormik<Values>({
    initialValues: initial,
    validate,
    async onSubmit(values, { resetForm }) {
      if (saving.current) {
        return;
      }
      saving.current = true;
      try {
        await onSubmit(schema.parse(toInput(values)), values);
        await dropDraft();
        resetForm({ values });
      } catch (thrown) {
        setError(thrown);
        // The user may have left meanwhile. An ended session has its own notice.
        if (!navigation.isFocused() && !useSession.getState().expired) {
          showError(thrown);
        }
      } finally {
        saving.current = false;
      }
    },
  });
  const { values, dirty } = formik;

  // Formik would apply two changes in one event to the same old values.
  const latest = useRef(values);
  latest.current = values;
  function set(changes: Partial<Values>): void {
    latest.current = { ...latest.current, ...changes };
    setError(null);
    formik.setValues(latest.current);
  }

  const { isRestoring, drop: dropDraft } = useDraft(
    draft,
    dirty ? values : null,
    set,
  );
  useInterruptedForm(formik.initialValues, values, set);
  useLeaveGuard(guard && dirty, { mayLeave: () => saving.current });

  // Errors wait for the first attempt to save, then follow each keystroke.
  const errors = (formik.submitCount > 0 ? formik.errors : {}) as Record<
    string,
    string
  >;
  const [firstWrong] = Object.keys(errors);
  const invalid =
    firstWrong === undefined
      ? null
      : firstWrong in values
        ? t('common.field.checkAll')
        : (errors[firstWrong] ?? null);

  return {
    values,
    dirty,
    isRestoring,
    set,
    error,
    failure: error ? errorText(error) : invalid,
    isSubmitting: formik.isSubmitting,
    refusals: formik.isSubmitting ? 0 : formik.submitCount,
    submit() {
      setError(null);
      formik.submitForm();
    },
    field: name => ({
      value: values[name],
      onChange: value => set({ [name]: value } as unknown as Partial<Values>),
      error: errors[name],
    }),
  };
}
