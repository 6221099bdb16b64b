import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Haptics } from '../services/services.ts';

export const haptics: Haptics = {
  light: () => void impactAsync(ImpactFeedbackStyle.Light),
  firm: () => void impactAsync(ImpactFeedbackStyle.Medium),
};
