import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Modal, Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { useTheme } from '../hooks/useTheme';

interface Props extends PropsWithChildren {
  label: string;
  onClose: () => void;
  justifyContent: 'center' | 'flex-end';
  panelStyle: StyleProp<ViewStyle>;
}

/** Tells the enclosing Overlay whether a nested one covers it. */
const CoverContext = createContext<((isCovered: boolean) => void) | null>(null);

/** A modal panel over a backdrop, kept above the keyboard. It is open while it is rendered. */
export function Overlay({
  label,
  onClose,
  justifyContent,
  panelStyle,
  children,
}: Props): ReactNode {
  const theme = useTheme();
  // A modal would otherwise cover the event that a tap on a notification opens.
  const isScreenFocused = useIsScreenFocused();
  const insets = useSafeAreaInsets();
  const colors = { backgroundColor: theme.page, borderColor: theme.border };
  const [isCovered, setIsCovered] = useState(false);
  const setIsParentCovered = use(CoverContext);
  useEffect(() => {
    setIsParentCovered?.(true);
    return () => setIsParentCovered?.(false);
  }, [setIsParentCovered]);
  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      aria-hidden={isCovered}
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: theme.backdrop }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { justifyContent, paddingTop: insets.top + 24 }]}
      >
        <View style={[styles.panel, colors, panelStyle]}>
          <CoverContext value={setIsCovered}>{children}</CoverContext>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  panel: { flexShrink: 1, borderWidth: 1, overflow: 'hidden' },
});
