import { useContext, useImperativeHandle } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';
import Card from './Card';
import { CloseHandlerContext } from './DialogWindow';
import IconButton from './IconButton';

/** The backdrop and card of a Dialog, which documents the props. */
export default function DialogContent({
  title,
  actions,
  closesOnBackdrop = true,
  onClose,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top, marginBottom: insets.bottom };
  useImperativeHandle(useContext(CloseHandlerContext), () => onClose, [onClose]);
  return (
    <>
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
    </>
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
