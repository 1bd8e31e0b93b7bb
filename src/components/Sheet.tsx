import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

const CLOSE_ANIMATION_MS = 220;

/**
 * The shared bottom sheet. It is drawn through a portal, not a native modal, because iOS refuses to present
 * a picker or another sheet while a modal is being dismissed.
 *
 * The portal delivers props one render late, so a text field must keep its state in a component inside the
 * sheet. Children get only the root navigation object.
 */
export function Sheet(props: SheetFrameProps): ReactElement | null {
  const isOpen = useIsFocused() && props.isOpen;
  // The portal host lists its nodes without keys, so a sibling's removal would remount an unkeyed sheet.
  const portalKey = useId();
  const [isMounted, setIsMounted] = useState(false);
  // The owner usually clears the sheet's data on close, so the closing animation shows the last open content.
  const lastOpenProps = useRef(props);

  useEffect(() => {
    if (isOpen) {
      lastOpenProps.current = props;
    }
  });

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      setIsMounted(true);
      return undefined;
    }
    const timeout = setTimeout(() => setIsMounted(false), CLOSE_ANIMATION_MS);
    return () => clearTimeout(timeout);
  }, [isOpen]);

  if (!isMounted) {
    return null;
  }
  return (
    <Portal>
      <SheetFrame key={portalKey} {...(isOpen ? props : lastOpenProps.current)} isOpen={isOpen} />
    </Portal>
  );
}
