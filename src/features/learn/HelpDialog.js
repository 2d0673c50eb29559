import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';

/** Leads, by scan or by entry, to the Beginner solution of the user's own cube. */
export default function HelpDialog({ onClose }) {
  const navigation = useNavigation();

  function openRoute(route, params) {
    onClose();
    // A lesson opened from the Player has an Input below it; `pop` returns to that one.
    navigation.navigate(route, { ...params, method: 'beginner' }, { pop: true });
  }

  return (
    <Dialog
      title="Help with my cube"
      onClose={onClose}
      actions={
        <>
          <Button icon="camera-outline" label="Scan my cube" onPress={() => openRoute('Scan')} />
          <Button
            variant="secondary"
            icon="palette-outline"
            label="Enter its colours"
            onPress={() => openRoute('Input', { puzzleId: '333' })}
          />
        </>
      }
    >
      <AppText color="mutedText">
        Scan or enter your cube as it is now. The solution starts from the stage you have reached,
        and uses only the moves from the lessons.
      </AppText>
    </Dialog>
  );
}
