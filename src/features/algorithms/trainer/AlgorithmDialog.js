import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import { getPreferredVariantIndex } from '../../../puzzles/lastLayerCases';
import { useAppStore } from '../../../store/useAppStore';
import { RADII, SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import CaseSummary from '../CaseSummary';
import { useOpenVariant } from '../useOpenVariant';
import VariantText from '../VariantText';

/** Reveals a case and its preferred variant. */
export default function AlgorithmDialog({ lastLayerCase, onClose }) {
  const { colors } = useTheme();
  const openVariant = useOpenVariant();
  const algPrefs = useAppStore((store) => store.algPrefs);
  const variantIndex = getPreferredVariantIndex(lastLayerCase, algPrefs);

  function openPlayer() {
    onClose();
    openVariant(lastLayerCase, variantIndex);
  }

  return (
    <Dialog
      title="Your algorithm"
      onClose={onClose}
      actions={<Button icon="play" label="Play in 3D" onPress={openPlayer} />}
    >
      <CaseSummary lastLayerCase={lastLayerCase} />
      <AppText color="mutedText">Turn the top layer until its pattern matches the diagram.</AppText>
      <View style={[styles.variant, { backgroundColor: colors.primaryContainer }]}>
        <VariantText lastLayerCase={lastLayerCase} variantIndex={variantIndex} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  variant: { padding: SPACING.gap, borderRadius: RADII.iconButton },
});
