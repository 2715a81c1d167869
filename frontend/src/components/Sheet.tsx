import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { useSafeBottomInset } from './bottomInset';
import { Column } from './Column';
import { useConfirm } from './DialogProvider';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { useOpenSheetRegistration } from './SheetHost';
import { Text } from './Text';
import { DISCARD_QUESTION } from './useDiscardGuard';
import { SheetGuardContext } from './useSheetDiscardGuard';

const TALL_SNAP_POINTS = ['90%'];

export type SheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  children: ReactNode;
  /** Fixes the height, for content that changes as the user searches. */
  isTall?: boolean;
};

/** Renders in a portal: `children` cannot read contexts of the screen, such as route params. */
export function Sheet({ isOpen, ...sheetProps }: SheetProps) {
  // BottomSheetModal animates out when it unmounts and keeps its last content meanwhile.
  return isOpen ? <PresentedSheet {...sheetProps} /> : null;
}

function PresentedSheet({
  onClose,
  title,
  subtitle,
  children,
  isTall = false,
}: Omit<SheetProps, 'isOpen'>) {
  const modalRef = useRef<BottomSheetModal>(null);
  const topInset = useSafeAreaInsets().top + spacing.lg;
  const safeBottomInset = useSafeBottomInset();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const confirm = useConfirm();
  useOpenSheetRegistration();

  async function requestClose() {
    if (!hasUnsavedChanges || (await confirm(DISCARD_QUESTION))) {
      onClose();
    }
  }
  const handleBackPress = useEffectEvent(() => void requestClose());

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  function handleDismiss() {
    // onDismiss also fires after an unmount, when onClose could close a sheet opened since.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={topInset}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enablePanDownToClose={!hasUnsavedChanges}
      backdropComponent={hasUnsavedChanges ? GuardedSheetBackdrop : SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          accessibilityLabel={title}
          accessibilityViewIsModal
          style={[
            styles.content,
            { paddingBottom: Math.max(safeBottomInset, keyboardHeight) + spacing.md },
          ]}
        >
          <Row gap="md">
            <Column flex>
              <Text variant="heading" role="heading">
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" tone="muted">
                  {subtitle}
                </Text>
              ) : null}
            </Column>
            <IconButton icon="x" accessibilityLabel="Close" onPress={() => void requestClose()} />
          </Row>
          <SheetGuardContext value={setHasUnsavedChanges}>{children}</SheetGuardContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

// The library's background and handle announce themselves as sliders that do nothing.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  return (
    <View>
      <View style={styles.handle} />
    </View>
  );
}

function SheetBackdrop({ style, ...backdropProps }: ComponentProps<typeof BottomSheetBackdrop>) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  );
}

/** A tap beside unsaved input only hides the keyboard. */
function GuardedSheetBackdrop(backdropProps: BottomSheetBackdropProps) {
  return <SheetBackdrop {...backdropProps} pressBehavior={0} onPress={() => Keyboard.dismiss()} />;
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    backgroundColor: colors.surface,
    pointerEvents: 'none',
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.onSurfaceMuted,
  },
  content: { gap: spacing.lg, paddingHorizontal: sizes.screenMargin },
});
