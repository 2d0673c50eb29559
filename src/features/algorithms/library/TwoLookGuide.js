import { StyleSheet } from 'react-native';
import Notice from '../../../components/Notice';
import { SPACING } from '../../../theme/tokens';

const MESSAGES_BY_SET = {
  OLL: 'First make the cross with 2, 44 or 45, looking only at the edges. Then finish the top with one of 21 to 27.',
  PLL: 'First place the corners: Y if no side has two that match, T if one side does (hold it on the left). Then finish with Ua, Ub, H or Z.',
};

/** Explains the 2-look cases of `set`, because a cube need not match the whole of their diagrams. */
export default function TwoLookGuide({ set }) {
  return <Notice message={MESSAGES_BY_SET[set]} style={styles.guide} />;
}

const styles = StyleSheet.create({
  guide: { marginHorizontal: SPACING.screen, marginBottom: SPACING.smallGap },
});
