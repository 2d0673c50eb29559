import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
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

  function selectColor(colorId) {
    setFaceColor(colorSchemeId, editedFace.code, colorId);
    setEditedFace(null);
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
        onPress={() => resetFaceColors(colorSchemeId)}
      />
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
