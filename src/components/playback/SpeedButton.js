import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_DENSE_FONT_SCALE, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import AppText from '../AppText';
import Button from '../Button';
import Dialog from '../Dialog';
import Touchable from '../Touchable';
import SpeedSlider from './SpeedSlider';

/** Opens the speed slider in a dialog. `children` appear above the button's label. */
export default function SpeedButton({ children }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  return (
    <>
      <Touchable style={styles.button} onPress={() => setIsOpen(true)}>
        {children}
        <AppText variant="caption" color="primary" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
          Speed
        </AppText>
      </Touchable>
      {isOpen && (
        <Dialog
          title="Animation speed"
          actions={<Button label="Done" onPress={closeDialog} />}
          onClose={closeDialog}
        >
          <SpeedSlider inline={false} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
