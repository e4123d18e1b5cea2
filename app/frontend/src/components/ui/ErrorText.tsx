import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, type TextStyle } from 'react-native';

import { Text } from './Text';

interface ErrorTextProps {
  align?: TextStyle['textAlign'];
  children: string;
}

/** A validation error, which screen readers announce when it appears or changes. */
export function ErrorText({ align, children: message }: ErrorTextProps): ReactNode {
  useEffect(() => {
    // Neither platform announces a view for its alert role.
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Text role="alert" variant="caption" color="danger" align={align}>
      {message}
    </Text>
  );
}
