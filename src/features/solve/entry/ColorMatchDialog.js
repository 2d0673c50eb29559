import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import PuzzleIcon from '../../../components/PuzzleIcon';

const PICTURE_SIZE = 96;

/** Explains in `paragraphs` how to enter a puzzle with other colors, and opens its color scheme. */
export default function ColorMatchDialog({ puzzle, paragraphs, onClose }) {
  const navigation = useNavigation();

  function openColorScheme() {
    onClose();
    navigation.navigate('ColorScheme', { colorSchemeId: puzzle.colorSchemeId });
  }

  return (
    <Dialog
      title="Match your colours"
      onClose={onClose}
      actions={<Button label="Change colours" onPress={openColorScheme} />}
    >
      <View style={styles.picture}>
        <PuzzleIcon puzzleId={puzzle.id} size={PICTURE_SIZE} />
      </View>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({ picture: { alignItems: 'center' } });
