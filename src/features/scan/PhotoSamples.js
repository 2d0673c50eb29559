import { StyleSheet, View } from 'react-native';
import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import ReviewPanel from './ReviewPanel';

/** The nine colours that the camera saw, for a retake prompt. */
export default function PhotoSamples({ samples }) {
  const { colors } = useTheme();

  function renderSample(cell) {
    const backgroundColor = `rgb(${samples[cell].join()})`;
    return (
      <View key={cell} style={[styles.cell, { backgroundColor, borderColor: colors.border }]} />
    );
  }

  return <ReviewPanel renderCell={renderSample} />;
}

const styles = StyleSheet.create({ cell: { flex: 1, borderWidth: 1, borderRadius: RADII.card } });
