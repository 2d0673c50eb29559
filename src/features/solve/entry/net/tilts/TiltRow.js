import { StyleSheet, View } from 'react-native';
import AppText from '../../../../../components/AppText';
import Card from '../../../../../components/Card';
import Icon from '../../../../../components/Icon';
import Touchable from '../../../../../components/Touchable';
import { useIsCompact } from '../../../../../components/useIsCompact';
import { getPuzzleColors } from '../../../../../rendering/stickerColors';
import { RADII } from '../../../../../theme/tokens';
import { usePalette } from '../../../../../theme/usePalette';
import { useTheme } from '../../../../../theme/useTheme';
import GearPicture from './GearPicture';

const OPTIONS = [
  { tilt: -1, name: 'Tilted', description: 'turned anticlockwise' },
  { tilt: 0, name: 'Flat', description: 'flat' },
  { tilt: 1, name: 'Tilted', description: 'turned clockwise' },
];

/** The three tilts of one slice, as pictures of its sample gear in the entered colours. */
export default function TiltRow({ puzzle, state, sliceIndex, isMarked, onSelect }) {
  const { colors, isDark } = useTheme();
  const palette = usePalette(puzzle);
  const isCompact = useIsCompact();
  const { sampleName, sampleIndices, isEdgeUpright } = puzzle.geometry.slices[sliceIndex];
  const halves = sampleIndices.map((index) => palette[state.stickers[index]]);
  const hexes = halves.map((color) => color?.hex ?? getPuzzleColors(isDark).empty);
  const selectedTilt = puzzle.getTilts(state)[sliceIndex];

  return (
    <Card
      role="radiogroup"
      aria-label={`${sampleName}${isMarked ? ', needs checking' : ''}`}
      style={[
        styles.card,
        isCompact && styles.compactCard,
        isMarked && { borderColor: colors.error },
      ]}
    >
      <View style={styles.texts}>
        {isMarked && <Icon name="alert-circle" size={18} color="error" />}
        <AppText variant={isCompact ? 'caption' : 'strong'}>{sampleName}</AppText>
        {!isCompact && halves.every(Boolean) && (
          <AppText variant="secondary">{halves.map(({ name }) => name).join(' and ')}</AppText>
        )}
      </View>
      {OPTIONS.map(({ tilt, name, description }) => {
        const isSelected = tilt === selectedTilt;
        const optionStyle = {
          borderColor: isSelected ? colors.primary : 'transparent',
          backgroundColor: isSelected ? colors.primaryContainer : colors.surfaceVariant,
        };
        return (
          <Touchable
            key={tilt}
            role="radio"
            testID={`tilt-${sliceIndex}-${tilt}`}
            aria-checked={isSelected}
            aria-label={`${sampleName}, ${description}`}
            style={[styles.option, optionStyle]}
            onPress={() => onSelect(tilt)}
          >
            <GearPicture
              tilt={tilt}
              hexes={hexes}
              isEdgeUpright={isEdgeUpright}
              size={isCompact ? 50 : 68}
            />
            {!isCompact && (
              <AppText variant="caption" color={isSelected ? 'primary' : 'mutedText'}>
                {name}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 6, padding: 10 },
  compactCard: { padding: 5, paddingLeft: 10 },
  texts: { flex: 1 },
  option: { alignItems: 'center', padding: 3, borderWidth: 2, borderRadius: RADII.iconButton },
});
