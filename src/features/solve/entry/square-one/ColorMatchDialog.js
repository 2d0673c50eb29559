import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import Dialog from '../../../../components/Dialog';
import PuzzleIcon from '../../../../components/PuzzleIcon';

const PICTURE_SIZE = 96;

/** Explains how to read a color scheme from a scrambled Square-1, and opens its editor. */
export default function ColorMatchDialog({ puzzle, onClose }) {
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
      <AppText>
        Hold a short part of the middle layer facing you, on the left. That half shows your Front,
        Left and Back colours. The fourth colour in the middle layer is Right.
      </AppText>
      <AppText>
        Now find the corner whose sides read Front, then Left, going clockwise as you look at its
        flat end. That end is Top, and the last colour is Bottom.
      </AppText>
    </Dialog>
  );
}

const styles = StyleSheet.create({ picture: { alignItems: 'center' } });
