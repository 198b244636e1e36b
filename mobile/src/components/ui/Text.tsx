import { createText } from '@shopify/restyle';
import type { Theme } from '../../styles/theme';

export const Text = createText<Theme>();
