import Toast from 'react-native-toast-message';
import { errorText } from '../translation/messages';

export function showToast(title: string, detail?: string): void {
  Toast.show({ type: 'success', text1: title, text2: detail });
}

export function showError(error: unknown): void {
  Toast.show({ type: 'error', text1: errorText(error), visibilityTime: 6_000 });
}
