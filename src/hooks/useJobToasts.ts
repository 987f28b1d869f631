import {showFailureToast, showToast} from '../components/Toast';
import {getLanguageName} from '../languages/languages';
import {useJobOutcome} from './useJobOutcome';

/** Announces the end of a job on whichever screen is open. */
export function useJobToasts(): void {
  useJobOutcome(({status, targetLang}) => {
    const subject = `${getLanguageName(targetLang)} translation`;
    if (status === 'done') {
      showToast(`${subject} saved to Library`);
    } else if (status === 'failed') {
      showFailureToast(`${subject} failed`);
    }
  });
}
