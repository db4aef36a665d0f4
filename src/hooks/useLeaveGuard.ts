import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

/**
 * While isGuarded, the header's Back, Android Back and the iOS back swipe call onLeaveAttempt and
 * stay on the page. Returns the function that leaves the page regardless.
 */
export function useLeaveGuard(isGuarded: boolean, onLeaveAttempt: () => void): () => void {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);

  usePreventRemove(isGuarded, ({ data }) => {
    if (isLeavingRef.current) {
      navigation.dispatch(data.action);
    } else {
      onLeaveAttempt();
    }
  });

  return () => {
    if (!isLeavingRef.current) {
      isLeavingRef.current = true;
      navigation.goBack();
    }
  };
}
