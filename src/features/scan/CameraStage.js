import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { useLayoutSize } from '../../components/useLayoutSize';
import { useServices } from '../../services/ServicesContext';
import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import CellGrid from './CellGrid';
import { GRID_FRACTION } from './faceGrid';

/**
 * The largest square that fits, with the camera preview and the grid. `children` cover the preview,
 * which keeps running so that the next face needs no restart.
 */
export default function CameraStage({ viewProps, isStarting, isTorchOn, children }) {
  const { camera } = useServices();
  const { colors } = useTheme();
  const [{ width, height }, handleLayout] = useLayoutSize({ width: 0, height: 0 });
  const side = Math.min(width, height);
  const gridSide = side * GRID_FRACTION;

  return (
    <View style={styles.area} onLayout={handleLayout}>
      <View style={[styles.square, { width: side, height: side, backgroundColor: colors.surface }]}>
        {viewProps && (
          <camera.View
            testID="camera"
            animateShutter={false}
            // iOS applies the initial value before its capture session runs, and not afterwards.
            enableTorch={isTorchOn && !isStarting}
            style={StyleSheet.absoluteFill}
            {...viewProps}
          />
        )}
        {isStarting ? (
          <View
            style={[StyleSheet.absoluteFill, styles.status, { backgroundColor: colors.surface }]}
          >
            <ActivityIndicator color={colors.mutedText} />
            <AppText variant="secondary">Starting the camera…</AppText>
          </View>
        ) : (
          <CellGrid
            gap={6}
            style={[styles.grid, { width: gridSide, height: gridSide }]}
            renderCell={(cell) => (
              <View key={cell} style={[styles.cell, { borderColor: colors.text }]} />
            )}
          />
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  square: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.card,
  },
  status: { alignItems: 'center', justifyContent: 'center', gap: SPACING.gap },
  grid: { pointerEvents: 'none' },
  cell: { flex: 1, borderWidth: 2, borderRadius: RADII.card },
});
