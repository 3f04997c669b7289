import { Portal } from '@gorhom/portal';
import { useEffect, useId, useState, type ReactElement } from 'react';
import { SHEET_ANIMATION_MS, SheetPanel, type SheetProps } from './SheetPanel';

export type { SheetProps };

/**
 * A modal bottom sheet, controlled by `visible`. Its children mount anew each time it opens, and render in a portal:
 * they see the app's providers but not the screen's. Keep the state of a text input in a child, because state held
 * outside reaches the portal one render late, which moves the caret.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const sheetId = useId();
  // Keeping the last open props lets the content stay while the sheet slides out.
  const [openProps, setOpenProps] = useState<SheetProps | null>(null);
  const [opening, setOpening] = useState({ visible: false, count: 0 });
  if (props.visible && props !== openProps) {
    setOpenProps(props);
  }
  if (props.visible !== opening.visible) {
    setOpening({ visible: props.visible, count: opening.count + Number(props.visible) });
  }

  const isClosing = !props.visible && openProps !== null;
  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setOpenProps(null), SHEET_ANIMATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isClosing]);

  if (openProps === null) {
    return null;
  }
  return (
    <Portal key={opening.count}>
      <SheetPanel key={`${sheetId}-${opening.count}`} {...openProps} visible={props.visible} />
    </Portal>
  );
}
