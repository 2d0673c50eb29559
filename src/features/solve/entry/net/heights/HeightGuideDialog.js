import { StyleSheet, View } from 'react-native';
import AppText from '../../../../../components/AppText';
import Button from '../../../../../components/Button';
import Dialog from '../../../../../components/Dialog';
import { RADII, SPACING } from '../../../../../theme/tokens';
import { usePalette } from '../../../../../theme/usePalette';
import { useTheme } from '../../../../../theme/useTheme';
import HeightBlock from './HeightBlock';
import HeightDiagram from './HeightDiagram';

const WITH_MIDDLE_LAYER = {
  sampleCodes: ['F', 'D', 'L'],
  comparison:
    'Heights 1 to 3 are thinner than the middle layer, and 4 to 6 are thicker. For a centre, ' +
    'compare it with the tiles around it.',
};
const WITHOUT_MIDDLE_LAYER = {
  sampleCodes: ['D', 'F'],
  comparison:
    'Find the thinnest and the thickest blocks first, then compare the others with them. Each ' +
    'height appears four times.',
};

/** The illustrated guide to reading the height of a tile. */
export default function HeightGuideDialog({ puzzle, onClose }) {
  const { colors } = useTheme();
  const palette = usePalette(puzzle);
  const { sampleCodes, comparison } =
    puzzle.heightBase > 0 ? WITH_MIDDLE_LAYER : WITHOUT_MIDDLE_LAYER;
  return (
    <Dialog
      title="How to read a height"
      onClose={onClose}
      actions={<Button label="Got it" onPress={onClose} />}
    >
      <AppText>
        Look at the face from the side. A tile’s height is how far it stands out from the straight
        cut below it, not how wide it is.
      </AppText>
      <HeightDiagram puzzle={puzzle} tiles={sampleCodes.map((code) => palette[code])} />
      <View
        accessible
        role="img"
        aria-label="Six blocks, from height 1, the thinnest, to height 6, the thickest"
        style={[styles.scale, { backgroundColor: colors.surfaceVariant }]}
      >
        {Object.values(palette).map((tile) => (
          <View key={tile.letter} style={styles.step}>
            <HeightBlock puzzle={puzzle} tile={tile} size={54} />
            <AppText variant="strong">{tile.letter}</AppText>
          </View>
        ))}
      </View>
      <AppText>{comparison}</AppText>
      <AppText color="mutedText">
        The 3D picture takes the shape that you enter. Drag it to compare it with your cube.
      </AppText>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  scale: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingVertical: SPACING.smallGap,
    borderRadius: RADII.card,
  },
  step: { alignItems: 'center', gap: 2 },
});
