import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import ListRow from '../../components/ListRow';
import PuzzleIcon from '../../components/PuzzleIcon';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import TopBar from '../../components/TopBar';
import COLOR_SCHEMES from '../../data/colorSchemes.json';
import { formatColorText } from '../../puzzles/palette';
import { useAppStore } from '../../store/useAppStore';
import { usePalette } from '../../theme/usePalette';
import ColorDialog from './ColorDialog';
import ColorSwatch from './ColorSwatch';

export default function ColorSchemeScreen({ route }) {
  const { colorSchemeId } = route.params;
  const { name, faces, examplePuzzleId } = COLOR_SCHEMES[colorSchemeId];
  const palette = usePalette({ colorSchemeId });
  const isCustomized = useAppStore((store) => colorSchemeId in store.settings.faceColours);
  const setFaceColor = useAppStore((store) => store.setFaceColor);
  const resetFaceColors = useAppStore((store) => store.resetFaceColors);
  const [editedFace, setEditedFace] = useState(null);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  function selectColor(colorId) {
    setFaceColor(colorSchemeId, editedFace.code, colorId);
    setEditedFace(null);
  }

  function confirmReset() {
    resetFaceColors(colorSchemeId);
    setIsConfirmingReset(false);
  }

  return (
    <Screen scrollable header={<TopBar title="Face colours" subtitle={name} />}>
      <View style={styles.picture}>
        <PuzzleIcon puzzleId={examplePuzzleId} size={140} />
      </View>
      <Section title="Tap a face to change it">
        {faces.map((face) => (
          <ListRow key={face.code} label={face.name} onPress={() => setEditedFace(face)}>
            <AppText color="mutedText">{formatColorText(`{${face.code}}`, palette)}</AppText>
            <ColorSwatch hex={palette[face.code].hex} size={30} />
          </ListRow>
        ))}
      </Section>
      <Button
        variant="secondary"
        label="Use the standard colours"
        disabled={!isCustomized}
        onPress={() => setIsConfirmingReset(true)}
      />
      {isConfirmingReset && (
        <ConfirmDialog
          title="Reset these colours?"
          message="Every face goes back to its standard colour."
          confirmLabel="Reset colours"
          onConfirm={confirmReset}
          onCancel={() => setIsConfirmingReset(false)}
        />
      )}
      {editedFace && (
        <ColorDialog
          title={`${editedFace.name} face`}
          selectedColor={palette[editedFace.code]}
          onSelect={selectColor}
          onClose={() => setEditedFace(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ picture: { alignItems: 'center' } });
