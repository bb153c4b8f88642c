import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { Portal, PortalProvider } from '@gorhom/portal';
import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../../hooks/use-colors';
import { SPACE } from '../../lib/theme';
import { IconButton } from './icon-button';
import { Text } from './text';

const SNAP_POINTS = ['94%'];

const SetCovered = createContext((_covered: boolean) => {});

/** Lets sheets rise above the tabs, and hides what they cover from screen readers. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [covered, setCovered] = useState(false);
  return (
    <PortalProvider>
      <View style={styles.fill} aria-hidden={covered} collapsable={false}>
        <SetCovered value={setCovered}>{children}</SetCovered>
      </View>
    </PortalProvider>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
  );
}

interface SheetProps {
  title: string;
  onClosed(): void;
  children: ReactNode;
}

/** Opens when it is mounted. Unmount it in `onClosed`. */
export function Sheet({ title, onClosed, children }: SheetProps) {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const setCovered = use(SetCovered);
  const sheet = useRef<BottomSheet>(null);

  useEffect(() => {
    setCovered(true);
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      sheet.current?.close();
      return true;
    });
    return () => {
      setCovered(false);
      backButton.remove();
    };
  }, [setCovered]);

  return (
    <Portal>
      <BottomSheet
        ref={sheet}
        // Left accessible, the whole sheet would be one element to VoiceOver.
        accessible={false}
        snapPoints={SNAP_POINTS}
        enableDynamicSizing={false}
        enablePanDownToClose
        topInset={top}
        onClose={onClosed}
        backdropComponent={Backdrop}
        backgroundStyle={{ backgroundColor: colors.surface }}
        handleIndicatorStyle={{ backgroundColor: colors.muted }}
      >
        <View style={styles.header}>
          <Text variant="title" role="heading" style={styles.fill}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={() => sheet.current?.close()} />
        </View>
        <BottomSheetScrollView>
          <View style={[styles.content, { paddingBottom: bottom + SPACE.xl }]}>{children}</View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
  },
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.lg },
});
