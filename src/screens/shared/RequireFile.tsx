import type {ReactNode} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {SubtitlesIcon} from '../../components/icons';
import {ScrollContent} from '../../components/ScrollContent';
import {useFile} from '../../hooks/useRecords';
import type {SubtitleFile} from '../../types/subtitle';
import {Screen} from './Screen';
import {ScreenHeader} from './ScreenHeader';

interface RequireFileProps {
  fileId: string;
  children(file: SubtitleFile): ReactNode;
}

/** Renders a file's screen, or a notice once the file is deleted from another tab. */
export function RequireFile({fileId, children}: RequireFileProps) {
  const file = useFile(fileId);
  if (file) {
    return children(file);
  }
  return (
    <Screen header={<ScreenHeader title="Subtitle" />}>
      <ScrollContent>
        <EmptyState
          icon={SubtitlesIcon}
          title="This file was deleted"
          hint="Search for the title to download it again."
        />
      </ScrollContent>
    </Screen>
  );
}
