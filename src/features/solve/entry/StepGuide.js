import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { useIsCompact } from './useIsCompact';

/** How to hold the puzzle for a step of an editor, over a hint on what to do. */
export default function StepGuide({ hold, hint }) {
  const isCompact = useIsCompact();
  return (
    <View accessible aria-live="polite" style={styles.guide}>
      <AppText variant={isCompact ? 'caption' : 'strong'}>{hold}</AppText>
      <AppText variant="secondary">{hint}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ guide: { minHeight: 54, justifyContent: 'center' } });
