import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../../../components/Card';
import IconButton from '../../../../components/IconButton';
import PuzzleNet from '../../../../components/PuzzleNet';
import { useIsCompact } from '../../../../components/useIsCompact';
import { useLayoutSize } from '../../../../components/useLayoutSize';
import { createFrameStore } from '../../../../rendering/frameStore';
import PuzzleView from '../../../../rendering/PuzzleView';
import { useViewController } from '../../../../rendering/viewController';
import ColorMatchButton from './ColorMatchButton';
import ShapePreviewButton from './ShapePreviewButton';

/**
 * The whole net, where a tap selects a face, beside the 3D preview of that face. On a short
 * screen it can be hidden, which gives its height to the enlarged face.
 */
export default function NetOverview({
  puzzle,
  state,
  faceCode,
  markedIndices,
  onSelectFace,
  onHide,
}) {
  const isCompact = useIsCompact();
  const [netSize, handleNetLayout] = useLayoutSize();
  const [frameStore] = useState(() => createFrameStore({ state }));
  const viewController = useViewController(puzzle);

  useEffect(() => {
    frameStore.setState({ state, markedIndices });
  }, [frameStore, state, markedIndices]);

  useEffect(() => {
    viewController.showFace(faceCode);
  }, [viewController, faceCode]);

  const viewProps = {
    rotatable: true,
    puzzle,
    frameStore,
    viewController,
    accessibilityLabel: '3D preview of your entry',
  };
  return (
    <Card style={[styles.card, isCompact ? styles.compactCard : styles.regularCard]}>
      <View testID="entry-net" style={styles.net} onLayout={handleNetLayout}>
        {netSize && (
          <PuzzleNet
            {...netSize}
            puzzle={puzzle}
            state={state}
            selectedFaceCode={faceCode}
            markedIndices={markedIndices}
            onPressSticker={(index) => onSelectFace(puzzle.geometry.stickers[index].faceCode)}
          />
        )}
      </View>
      <PuzzleView {...viewProps} style={styles.preview} />
      <View style={!isCompact && styles.floatingButtons}>
        {isCompact && (
          <IconButton
            plain
            icon="chevron-up"
            label="Hide overview"
            color="mutedText"
            onPress={onHide}
          />
        )}
        {puzzle.hasHeights || puzzle.hasTilts ? (
          <ShapePreviewButton {...viewProps} />
        ) : (
          <ColorMatchButton puzzle={puzzle} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  regularCard: { height: 168, padding: 8 },
  compactCard: { height: 96, padding: 3 },
  net: { flex: 3 },
  preview: { flex: 2 },
  floatingButtons: { position: 'absolute', top: 0, right: 0 },
});
