import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import noop from 'lodash/noop';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(noop);

/** Renders every `Sheet` above `children`, and hides `children` from TalkBack while one is open. */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SetSheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View
          // Otherwise each change of importance would reparent the native screens.
          collapsable={false}
          importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetSheetCountContext>
  );
}

/** Wraps one open sheet and its backdrop, and confines VoiceOver to them. */
export function SheetContainer({ children }: PropsWithChildren): ReactNode {
  const setSheetCount = use(SetSheetCountContext);
  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  container: { pointerEvents: 'box-none' },
});
