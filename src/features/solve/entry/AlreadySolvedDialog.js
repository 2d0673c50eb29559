import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import PuzzlePicture from '../../../components/PuzzlePicture';

const PICTURE_SIZE = 140;

export default function AlreadySolvedDialog({ puzzle, state, onStartNewEntry, onClose }) {
  return (
    <Dialog
      title="Already solved"
      onClose={onClose}
      actions={<Button label="New entry" onPress={onStartNewEntry} />}
    >
      <View style={styles.picture}>
        <PuzzlePicture shadow puzzle={puzzle} state={state} size={PICTURE_SIZE} />
      </View>
      <AppText align="center">There is nothing left to turn.</AppText>
    </Dialog>
  );
}

const styles = StyleSheet.create({ picture: { alignItems: 'center' } });
