import { type ComponentProps, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './Text.tsx';

/** Text that a screen reader says as it appears. iOS has no live regions to do that. */
export function AlertText(props: ComponentProps<typeof Text> & { children: string }): ReactNode {
  const message = props.children;

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return <Text role="alert" variant="detail" {...props} />;
}
