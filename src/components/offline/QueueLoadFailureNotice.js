import { Notice } from '..';
import { useQueue } from '../../hooks/useQueue';

/** Renders nothing unless reading the stored queue failed. */
export function QueueLoadFailureNotice() {
  const hasFailed = useQueue((state) => state.loadStatus === 'failed');
  const loadEntries = useQueue((state) => state.loadEntries);

  return (
    hasFailed && (
      <Notice
        announce
        tone="danger"
        title="Couldn’t read your unsent items"
        message="Recent clock times and notes may not show until this works."
        action={{ label: 'Retry', onPress: () => loadEntries() }}
      />
    )
  );
}
