import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

const OpenSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {
  throw new Error('Sheet requires a FeedbackProvider');
});

/** Hides the screen from TalkBack while `isOpen`. Android ignores `aria-modal`, which does this on iOS. */
export function useScreenReaderTrap(isOpen: boolean): void {
  const setOpenSheetCount = useContext(OpenSheetCountContext);
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, [isOpen, setOpenSheetCount]);
}

/** Renders sheets above `children`. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <PortalProvider>
        <View
          collapsable={false}
          importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={{ flex: 1 }}
        >
          {children}
        </View>
      </PortalProvider>
    </OpenSheetCountContext>
  );
}
