import { useState } from 'react';
import IconButton from '../../../../components/IconButton';
import ColorMatchDialog from '../ColorMatchDialog';

const PARAGRAPHS = [
  'The same colours in other places? Enter what you see, and paint over any centre that is ' +
    'different. Every arrangement works.',
  'A colour that is not in the palette? Put it in place of one that your puzzle does not have.',
];

export default function ColorMatchButton({ puzzle }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        plain
        icon="palette-outline"
        label="My colours are different"
        color="mutedText"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ColorMatchDialog
          puzzle={puzzle}
          paragraphs={PARAGRAPHS}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
