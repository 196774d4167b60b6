import { memo } from 'react';
import { useStableCallback } from '../../hooks/useStableCallback';

/** Like `memo`, but a new `onPress` function does not render `Component` again. */
export function memoizeButton(Component) {
  const MemoizedComponent = memo(Component);
  return function StableButton({ onPress, ...props }) {
    const handlePress = useStableCallback(onPress);
    return <MemoizedComponent {...props} onPress={onPress && handlePress} />;
  };
}
