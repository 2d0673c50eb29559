import { useState } from 'react';
import IconButton from '../../../../../components/IconButton';
import HeightGuideDialog from './HeightGuideDialog';

export default function HeightGuideButton({ puzzle }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="help-circle-outline"
        label="How to read a height"
        color="primary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <HeightGuideDialog puzzle={puzzle} onClose={() => setIsOpen(false)} />}
    </>
  );
}
