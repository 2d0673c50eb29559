import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../puzzles/text';
import ListRow from '../ListRow';

/** One choice in a list of sessions. `children` are buttons at its end. */
export default function SessionRow({ name, solveCount, selected, onPress, children }) {
  return (
    <View style={styles.row}>
      <View style={styles.choice}>
        <ListRow
          role="radio"
          aria-label={name}
          aria-checked={selected}
          icon={selected ? 'radiobox-marked' : 'radiobox-blank'}
          color={selected ? 'primary' : undefined}
          label={name}
          description={formatCount(solveCount, 'solve')}
          onPress={onPress}
        >
          <View />
        </ListRow>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  choice: { flex: 1 },
});
