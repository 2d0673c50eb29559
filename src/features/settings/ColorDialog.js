import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Dialog from '../../components/Dialog';
import Touchable from '../../components/Touchable';
import COLORS from '../../data/colors.json';
import { formatColorText } from '../../puzzles/palette';
import { MAX_DENSE_FONT_SCALE, RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import ColorSwatch from './ColorSwatch';

export default function ColorDialog({ title, selectedColor, onSelect, onClose }) {
  const { colors } = useTheme();
  return (
    <Dialog title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {Object.entries(COLORS).map(([colorId, color]) => (
          <Touchable
            key={colorId}
            role="radio"
            aria-label={color.name}
            aria-checked={color === selectedColor}
            style={[styles.option, color === selectedColor && { borderColor: colors.primary }]}
            onPress={() => onSelect(colorId)}
          >
            <ColorSwatch hex={color.hex} size={40} />
            <AppText
              variant="secondary"
              align="center"
              maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
            >
              {formatColorText(`{${colorId}}`, COLORS)}
            </AppText>
          </Touchable>
        ))}
      </View>
      <AppText variant="secondary">If another face has that colour, the two swap.</AppText>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    width: '25%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.card,
  },
});
