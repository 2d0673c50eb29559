import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import PuzzlePicture from '../../../../components/PuzzlePicture';
import { useIsCompact } from '../../../../components/useIsCompact';
import { useTheme } from '../../../../theme/useTheme';
import { updateLayer } from './editLayer';

const PICTURE_SIZES = { regular: 140, compact: 108 };
const TEXTS = {
  square: { name: 'Square', description: 'Each side is one colour' },
  flipped: { name: 'Not square', description: 'Two colours at the front' },
};

/** One position of the middle-layer switch, with a picture of that layer alone. */
export default function MiddleOption({ puzzle, middle, isSelected, isMarked, onPress }) {
  const { colors } = useTheme();
  const pictureSize = PICTURE_SIZES[useIsCompact() ? 'compact' : 'regular'];
  const { name, description } = TEXTS[middle];
  const state = useMemo(
    () => updateLayer(puzzle.createEntryState(), 'middle', () => middle),
    [puzzle, middle],
  );
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}. ${description}`}
      testID={`middle-${middle}`}
      style={[
        styles.option,
        isMarked && { borderColor: colors.error },
        isSelected && { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
      ]}
      onPress={onPress}
    >
      <PuzzlePicture puzzle={puzzle} state={state} size={pictureSize} />
      <AppText variant="strong" color={isSelected ? 'primary' : 'text'}>
        {name}
      </AppText>
      <AppText variant="secondary" align="center">
        {description}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, alignItems: 'center', padding: 8, paddingTop: 0, borderWidth: 2 },
});
