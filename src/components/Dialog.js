import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';
import Card from './Card';
import IconButton from './IconButton';

/**
 * A centred dialog, visible while it is mounted. `children` scroll and `actions` stay in view.
 * iOS presents one Modal at a time, so unmount one dialog when another opens, or nest them.
 * Pass `closesOnBackdrop={false}` when a stray tap would lose typed text.
 */
export default function Dialog({ title, actions, closesOnBackdrop = true, onClose, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top, marginBottom: insets.bottom };
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <Pressable
        aria-hidden
        disabled={!closesOnBackdrop}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        onPress={onClose}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Card style={[styles.card, margins]}>
          <View style={styles.header}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            <IconButton plain icon="close" label="Close" color="mutedText" onPress={onClose} />
          </View>
          <ScrollView
            style={styles.scrollView}
            contentContainerStyle={styles.body}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
          {actions && <View style={styles.actions}>{actions}</View>}
        </Card>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: SPACING.screen,
    pointerEvents: 'box-none',
  },
  card: { width: '100%', maxWidth: 420, flexShrink: 1, padding: 0, paddingBottom: SPACING.screen },
  header: { flexDirection: 'row', alignItems: 'center', padding: 6, paddingLeft: SPACING.screen },
  title: { flex: 1 },
  scrollView: { flexGrow: 0 },
  body: { gap: SPACING.gap, paddingHorizontal: SPACING.screen },
  actions: { gap: SPACING.smallGap, paddingHorizontal: SPACING.screen, marginTop: SPACING.screen },
});
