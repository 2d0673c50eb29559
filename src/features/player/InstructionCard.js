import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import { closeSolution } from '../../components/solving/closeSolution';
import { useAnnouncement } from '../../components/useAnnouncement';
import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import HoldHint from './HoldHint';
import { CARD_PADDING, getNotationFontSize } from './instructionLayout';
import { describeEnd } from './playerText';
import { useInstructions } from './useInstructions';

/**
 * The current move in notation and in words, or the result after the last move. `showsHold`
 * replaces the move with the way to hold the puzzle.
 */
export default function InstructionCard({ playback, endLabel, isExample, showsHold }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { timeline, moveIndex, isPlaying } = playback;
  const { puzzle, moves, states } = timeline;
  const { sentences, labels, layout } = useInstructions(timeline);
  const cardStyle = [styles.card, { minHeight: layout.minHeight }];
  const end = moveIndex === moves.length ? describeEnd(timeline, endLabel) : null;
  const spokenTexts = end ? [end.title, end.message] : [labels[moveIndex], sentences[moveIndex]];
  useAnnouncement(isPlaying || showsHold ? null : spokenTexts.join('. '));

  if (showsHold) {
    return (
      <HoldHint
        narrow
        puzzle={puzzle}
        state={states[moveIndex]}
        style={{
          minHeight: layout.minHeight,
          paddingHorizontal: SPACING.gap,
          paddingVertical: SPACING.smallGap,
        }}
        onConfirm={playback.confirmHold}
      />
    );
  }

  if (end) {
    return (
      <Card style={[cardStyle, { backgroundColor: colors.successContainer }]}>
        <Icon name="check-circle" size={40} color="success" />
        <View collapsable={false} aria-live="polite" style={styles.texts}>
          <AppText role="heading" variant="title" color="success">
            {end.title}
          </AppText>
          <AppText variant="secondary" color="text">
            {end.message}
          </AppText>
        </View>
        <Button
          compact
          label="Done"
          onPress={() => (isExample ? navigation.goBack() : closeSolution(navigation))}
        />
      </Card>
    );
  }

  const move = moves[moveIndex];
  const fontSize = getNotationFontSize(move, layout.tileWidth);
  return (
    <Card style={cardStyle}>
      <View
        style={[styles.tile, { width: layout.tileWidth, backgroundColor: colors.primaryContainer }]}
      >
        <AppText
          variant="notation"
          color="primary"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: Math.ceil(fontSize * 1.3) }}
        >
          {move}
        </AppText>
      </View>
      <View collapsable={false} aria-live={isPlaying ? 'off' : 'polite'} style={styles.texts}>
        <AppText variant="label" style={layout.hasLongLabels && styles.longLabel}>
          {labels[moveIndex]}
        </AppText>
        <AppText variant={layout.textVariant}>{sentences[moveIndex]}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, padding: CARD_PADDING },
  tile: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.token,
  },
  texts: { flex: 1 },
  longLabel: { textTransform: 'none', letterSpacing: 0 },
});
