import { render, screen } from '@testing-library/react-native';
import { TEXT_STYLES } from '../../theme/tokens';
import AppText from '../AppText';

it('replaces the line height of a fitted text with a minimum height', () => {
  render(<AppText adjustsFontSizeToFit>Title</AppText>);

  expect(screen.getByText('Title')).toHaveStyle({
    lineHeight: undefined,
    minHeight: TEXT_STYLES.body.lineHeight,
  });
});

it('passes aria-live as the prop that a native Text reads', () => {
  render(<AppText aria-live="polite">Saved</AppText>);

  expect(screen.getByText('Saved')).toHaveProp('accessibilityLiveRegion', 'polite');
});
