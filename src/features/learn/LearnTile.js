import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import HubCard from '../../components/HubCard';
import ProgressBar from '../../components/ProgressBar';
import LESSONS from '../../data/lessons.json';
import { useAppStore } from '../../store/useAppStore';
import { TILE_COLORS } from '../../theme/tokens';
import { summarizeProgress } from './lessons';

export default function LearnTile() {
  const navigation = useNavigation();
  const { doneCount } = summarizeProgress(useAppStore((store) => store.lessons));
  return (
    <HubCard
      title="Learn"
      description="Lessons, algorithms and patterns"
      icon="school"
      color={TILE_COLORS.learn}
      onPress={() => navigation.navigate('Learn')}
    >
      <ProgressBar
        label="Lessons done"
        fraction={doneCount / LESSONS.length}
        color="success"
        style={styles.progressBar}
      />
      <AppText variant="secondary">{`${doneCount} of ${LESSONS.length}`}</AppText>
    </HubCard>
  );
}

const styles = StyleSheet.create({ progressBar: { flex: 1 } });
