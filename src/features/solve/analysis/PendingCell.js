import { ActivityIndicator, StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton';
import METHODS from '../../../data/methods.json';
import { useTheme } from '../../../theme/useTheme';

/** Stands for the total of a method that is still solving, or that has stopped. */
export default function PendingCell({ solving: { method, status, retry } }) {
  const { colors } = useTheme();
  const { name } = METHODS[method];
  return (
    <View style={styles.cell}>
      {status === 'solving' ? (
        <ActivityIndicator aria-label={`Solving with ${name}`} color={colors.primary} />
      ) : (
        <IconButton plain icon="refresh" color="error" label={`Retry ${name}`} onPress={retry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: 50, alignItems: 'center', justifyContent: 'center' },
});
