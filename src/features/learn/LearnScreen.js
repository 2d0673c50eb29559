import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import TopBar from '../../components/TopBar';
import LESSONS from '../../data/lessons.json';
import { useAppStore } from '../../store/useAppStore';
import { MAX_DENSE_FONT_SCALE, SPACING } from '../../theme/tokens';
import ContinueCard from './ContinueCard';
import HelpDialog from './HelpDialog';
import LessonRow from './LessonRow';
import { getSavedStepIndex, summarizeProgress } from './lessons';

const LINKS = [
  { route: 'Algorithms', label: 'Algorithm library', icon: 'book-open-variant' },
  { route: 'Trainer', label: 'Case trainer', icon: 'target' },
  { route: 'Patterns', label: 'Patterns', icon: 'checkerboard' },
];

export default function LearnScreen({ navigation }) {
  const progress = useAppStore((store) => store.lessons);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const { doneCount } = summarizeProgress(progress);
  const subtitle = `${doneCount} of ${LESSONS.length} lessons done`;
  const openLesson = (lesson) => navigation.navigate('Lesson', { lessonId: lesson.id });

  return (
    <Screen scrollable header={<TopBar title="Learn" subtitle={subtitle} />}>
      <ContinueCard progress={progress} onOpenLesson={openLesson} />
      <Card style={styles.helpCard}>
        <ListRow
          icon="lifebuoy"
          label="Help with my cube"
          description="See the next steps from where you are"
          onPress={() => setIsHelpOpen(true)}
        />
      </Card>
      <View style={styles.links}>
        {LINKS.map(({ route, label, icon }) => (
          <Card
            key={route}
            aria-label={label}
            style={styles.link}
            onPress={() => navigation.navigate(route)}
          >
            <Icon name={icon} size={26} color="primary" />
            <AppText variant="caption" align="center" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
              {label}
            </AppText>
          </Card>
        ))}
      </View>
      <Section title="Solve your first cube">
        {LESSONS.map((lesson, index) => (
          <LessonRow
            key={lesson.id}
            lesson={lesson}
            lessonNumber={index + 1}
            stepIndex={getSavedStepIndex(lesson, progress)}
            isDone={Boolean(progress[lesson.id]?.done)}
            onPress={() => openLesson(lesson)}
          />
        ))}
      </Section>
      {isHelpOpen && <HelpDialog onClose={() => setIsHelpOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  helpCard: { paddingVertical: 6 },
  links: { flexDirection: 'row', gap: SPACING.smallGap },
  link: { flex: 1, alignItems: 'center', gap: 4, paddingHorizontal: 8, paddingVertical: 12 },
});
