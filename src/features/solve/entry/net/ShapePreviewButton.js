import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import Dialog from '../../../../components/Dialog';
import IconButton from '../../../../components/IconButton';
import PuzzleView from '../../../../rendering/PuzzleView';

/** Opens the 3D preview at full width. `viewProps` are those of its PuzzleView. */
export default function ShapePreviewButton(viewProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  return (
    <>
      <IconButton
        plain
        icon="arrow-expand"
        label="Enlarge the 3D picture"
        color="mutedText"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title="Compare the shape"
          onClose={closeDialog}
          actions={<Button label="Done" onPress={closeDialog} />}
        >
          {/* On Android a Modal is outside the app's root view, so its gestures need their own. */}
          <GestureHandlerRootView style={styles.square}>
            <PuzzleView {...viewProps} style={styles.view} />
          </GestureHandlerRootView>
          <AppText align="center" color="mutedText">
            Drag to look around. It should match the puzzle in your hand.
          </AppText>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ square: { width: '100%', aspectRatio: 1 }, view: { flex: 1 } });
