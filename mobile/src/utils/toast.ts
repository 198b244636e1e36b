import Toast from 'react-native-toast-message';
import { errorText } from '../translation/messages';

export function showToast(title: string, detail?: string): void {
  Toast.show({ type: 'success', text1: title, text2: detail });
}

/** For the root view: a toast must not cover what the user turns to next. */
export function hideToastOnTouch(): false {
  Toast.hide();
  return false;
}

export function showError(error: unknown): void {
  Toast.show({ type: 'error', text1: errorText(error), visibilityTime: 6_000 });
}
