import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { TOAST_CLEARANCE } from '../layout/contentStyles';
import { ToastView } from './ToastView';

interface ToastAreaProps {
  showsToast: boolean;
  /** For an area that extends under the system bars. */
  insets?: Record<'top' | 'bottom', number>;
  children: ReactNode;
}

/** Shows the toast away from the last touch, so that a repeated tap cannot land on Undo. */
export function ToastArea({ showsToast, insets, children }: ToastAreaProps): ReactNode {
  const contentRef = useRef<View>(null);
  const [edge, setEdge] = useState<'top' | 'bottom'>('bottom');
  const toastZoneHeight = TOAST_CLEARANCE + (insets?.bottom ?? 0);

  /** Returns false, which leaves the touch to `children`. */
  function observeTouch({ nativeEvent: { pageY } }: GestureResponderEvent): boolean {
    contentRef.current?.measure((_x, _y, _width, height, _pageX, top) =>
      setEdge(pageY > top + height - toastZoneHeight ? 'top' : 'bottom'),
    );
    return false;
  }

  return (
    <View style={styles.fill}>
      <View ref={contentRef} onStartShouldSetResponderCapture={observeTouch} style={styles.fill}>
        {children}
      </View>
      {showsToast && <ToastView undoEdge={edge} insets={insets} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
