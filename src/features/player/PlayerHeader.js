import { memo, useState } from 'react';
import IconButton from '../../components/IconButton';
import TopBar from '../../components/TopBar';
import { formatMoveCount } from '../../puzzles/text';
import NotationDialog from './NotationDialog';
import { formatSubtitle } from './playerText';

function PlayerHeader({ title, timeline, viewController, onOpenHelp }) {
  const { puzzle, moveCounts } = timeline;
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  function openHelp() {
    onOpenHelp();
    setIsHelpOpen(true);
  }

  return (
    <>
      <TopBar
        title={title}
        subtitle={formatSubtitle(puzzle, title, formatMoveCount(moveCounts.at(-1)))}
      >
        <IconButton icon="help-circle-outline" label="How to read the moves" onPress={openHelp} />
        <IconButton icon="camera-flip-outline" label="Reset view" onPress={viewController.reset} />
      </TopBar>
      {isHelpOpen && <NotationDialog puzzle={puzzle} onClose={() => setIsHelpOpen(false)} />}
    </>
  );
}

export default memo(PlayerHeader);
