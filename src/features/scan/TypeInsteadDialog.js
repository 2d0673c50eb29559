import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';

export default function TypeInsteadDialog({ faceCount, onKeep, onDiscard, onCancel }) {
  return (
    <Dialog
      title="Stop scanning?"
      onClose={onCancel}
      actions={
        <>
          <Button label="Keep and type the rest" onPress={onKeep} />
          <Button variant="destructive" label="Discard scan" onPress={onDiscard} />
          <Button variant="text" label="Carry on scanning" onPress={onCancel} />
        </>
      }
    >
      <AppText color="mutedText">
        You have scanned {faceCount} of 6 faces. You can keep them and type the rest.
      </AppText>
    </Dialog>
  );
}
