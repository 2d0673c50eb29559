import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../../components/useLayoutSize';

/** Fills the free height, and centres `renderContent(size)` in the largest square that fits. */
export default function SquareArea({ renderContent }) {
  const [area, handleLayout] = useLayoutSize();
  return (
    <View testID="square-area" style={styles.area} onLayout={handleLayout}>
      <View style={styles.content}>
        {area && renderContent(Math.floor(Math.min(area.width, area.height)))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  content: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
