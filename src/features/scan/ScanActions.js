import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Touchable from '../../components/Touchable';
import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** The controls under the preview. Their area has one height, so the preview never resizes. */
export default function ScanActions({
  session,
  cameraStatus,
  isFinishing,
  isCompact,
  onCapture,
  onRetake,
  onContinue,
  onRotate,
  onConfirm,
  onType,
}) {
  const { colors } = useTheme();
  const areaStyle = [styles.area, { minHeight: isCompact ? 110 : 160 }];

  if (isFinishing) {
    return (
      <View style={[areaStyle, styles.progress]}>
        <ActivityIndicator color={colors.primary} />
        <AppText color="mutedText" align="center">
          Putting the six faces together…
        </AppText>
      </View>
    );
  }

  if (!session.isReviewing) {
    const size = isCompact ? 58 : 80;
    return (
      <View style={areaStyle}>
        <Touchable
          aria-label="Take photo"
          disabled={cameraStatus !== 'ready'}
          style={[styles.shutter, { width: size, height: size, borderColor: colors.text }]}
          onPress={onCapture}
        >
          <View style={[styles.shutterDisc, { backgroundColor: colors.text }]}>
            {cameraStatus === 'capturing' && <ActivityIndicator color={colors.background} />}
          </View>
        </Touchable>
        <Button compact variant="text" label="Type colours instead" onPress={onType} />
      </View>
    );
  }

  if (session.problem) {
    return (
      <View style={areaStyle}>
        <Button icon="camera-retake-outline" label="Retake face" onPress={onRetake} />
        <Button variant="secondary" label="Continue anyway" onPress={onContinue} />
      </View>
    );
  }

  return (
    <View style={areaStyle}>
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon="camera-retake-outline"
          label="Retake"
          style={styles.rowButton}
          onPress={onRetake}
        />
        <Button
          variant="secondary"
          icon="rotate-right"
          label="Rotate"
          style={styles.rowButton}
          onPress={onRotate}
        />
      </View>
      <Button icon="check" label="Looks right" onPress={onConfirm} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { justifyContent: 'flex-end', gap: SPACING.smallGap },
  progress: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', gap: SPACING.smallGap },
  rowButton: { flex: 1 },
  shutter: {
    alignSelf: 'center',
    marginVertical: 'auto',
    padding: 4,
    borderWidth: 4,
    borderRadius: RADII.pill,
  },
  shutterDisc: { flex: 1, justifyContent: 'center', borderRadius: RADII.pill },
});
