import { StyleSheet, View } from 'react-native';
import Dialog from '../../components/Dialog';
import { formatColorText } from '../../puzzles/palette';
import { SPACING } from '../../theme/tokens';
import ColorTile from './ColorTile';

export default function CorrectionDialog({ title, palette, selectedCode, onSelect, onClose }) {
  return (
    <Dialog title={title} onClose={onClose}>
      <View role="radiogroup" aria-label="Colours" style={styles.colors}>
        {Object.entries(palette).map(([code, color]) => (
          <ColorTile
            key={code}
            role="radio"
            aria-label={color.name}
            aria-checked={code === selectedCode}
            color={color}
            label={formatColorText(`{${code}}`, palette)}
            badgeIcon={code === selectedCode ? 'check-circle' : undefined}
            style={styles.tile}
            onPress={() => onSelect(code)}
          />
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  colors: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.smallGap },
  tile: { flexBasis: '30%', flexGrow: 1, height: 76 },
});
