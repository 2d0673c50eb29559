import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { getGlyphColor } from '../../rendering/stickerColors';
import { useAppStore } from '../../store/useAppStore';
import { LIGHT_COLORS, RADII } from '../../theme/tokens';

/** A button in the palette entry `color`. It shows `label`, or the letter if Settings has it on. */
export default function ColorTile({ color, label, badgeIcon, style, ...touchableProps }) {
  const showLetters = useAppStore((store) => store.settings.showLetters);
  const text = label ?? (showLetters ? color.letter : null);
  return (
    <Touchable style={[styles.tile, { backgroundColor: color.hex }, style]} {...touchableProps}>
      {text && (
        <AppText
          variant={label ? 'caption' : 'title'}
          align="center"
          style={{ color: getGlyphColor(color.hex) }}
        >
          {text}
        </AppText>
      )}
      {badgeIcon && (
        <View style={styles.badge}>
          <Icon name={badgeIcon} color={LIGHT_COLORS.text} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.card },
  badge: {
    position: 'absolute',
    top: 4,
    right: 4,
    borderRadius: RADII.pill,
    backgroundColor: LIGHT_COLORS.surface,
  },
});
