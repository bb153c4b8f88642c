import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal, PortalProvider } from '@gorhom/portal';
import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../../hooks/use-back-button';
import { useColors } from '../../hooks/use-colors';
import { useOnLeave } from '../../hooks/use-on-leave';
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

// The library's own background and handle are stops for a screen reader that do nothing.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background, { backgroundColor: useColors().surface }]} />;
}

function Handle() {
  return <View style={[styles.handle, { backgroundColor: useColors().muted }]} />;
}

interface SheetProps {
  title: string;
  onClosed(): void;
  children: ReactNode;
}

/** Opens when it is mounted. Unmount it in `onClosed`. */
export function Sheet({ title, onClosed, children }: SheetProps) {
  const { top, bottom } = useSafeAreaInsets();
  const setCovered = use(SetCovered);
  const sheet = useRef<BottomSheet>(null);
  const close = () => sheet.current?.close();
  useBackButton(close);
  useOnLeave(onClosed);

  useEffect(() => {
    setCovered(true);
    return () => setCovered(false);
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
        backgroundComponent={Background}
        handleComponent={Handle}
      >
        <View style={styles.header}>
          <Text variant="title" role="heading" style={styles.fill}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={close} />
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
  background: { borderRadius: SPACE.md, pointerEvents: 'none' },
  handle: { alignSelf: 'center', width: 32, height: 4, margin: SPACE.sm, borderRadius: 2 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
  },
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.lg },
});
