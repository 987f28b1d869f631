import {useState} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {SubtitlesIcon} from '../../components/icons';
import {SectionHeader} from '../../components/SectionHeader';
import {TextButton} from '../../components/TextButton';
import {showErrorToast, showToast} from '../../components/Toast';
import {useCore} from '../../hooks/useCore';
import {useRecords} from '../../hooks/useRecords';
import type {RecentTitle} from '../../types/title';
import {RecentRow} from './RecentRow';

export function RecentTitles() {
  const collection = useCore().stores.recents;
  const recents = useRecords(() => collection);
  const [isEditing, setIsEditing] = useState(false);

  async function removeRecent(recent: RecentTitle) {
    await collection.deleteRecords([recent.titleId]);
    setIsEditing(isEditing && recents.length > 1);
    showToast(`Removed ${recent.title.name}`, {
      label: 'Undo',
      onPress: () => collection.putRecord(recent).catch(showErrorToast),
    });
  }

  if (recents.length === 0) {
    return (
      <EmptyState
        icon={SubtitlesIcon}
        title="Search a movie or show to begin."
        hint="Add a year or an episode, such as “s2e3”, or paste your video’s file name."
      />
    );
  }
  return (
    <>
      <SectionHeader title="Recent">
        <TextButton
          label={isEditing ? 'Done' : 'Edit'}
          tone="secondary"
          onPress={() => setIsEditing(!isEditing)}
        />
      </SectionHeader>
      {recents.map(recent => (
        <RecentRow
          key={recent.titleId}
          recent={recent}
          isEditing={isEditing}
          onRemove={() => removeRecent(recent).catch(showErrorToast)}
        />
      ))}
    </>
  );
}
