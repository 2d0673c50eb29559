import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';

const SEARCH_CONTENT = {
  icon: 'magnify',
  title: 'No case matches',
  message: 'Try a number, a letter, a name or a group, such as 27, T, Sune or Fish.',
};
const CONTENT_BY_FILTER = {
  learning: {
    icon: 'school-outline',
    title: 'Nothing marked as learning',
    message: 'Open a case and choose Learning to keep it here while you work on it.',
  },
  learned: {
    icon: 'check-circle-outline',
    title: 'Nothing marked as learned',
    message: 'Open a case and choose Learned once you know it by heart.',
  },
};

export default function NoCases({ hasQuery, filterId, onShowAll }) {
  return (
    <EmptyState
      {...(hasQuery ? SEARCH_CONTENT : CONTENT_BY_FILTER[filterId])}
      actions={<Button variant="secondary" label="Show all cases" onPress={onShowAll} />}
    />
  );
}
