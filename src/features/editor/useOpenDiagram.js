import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { diagramClosed } from './editorSlice';
import { openDiagram } from './editorThunks';

/** Keeps a diagram open while the caller is mounted. Returns { isOpen, error, retryOpening }. */
export function useOpenDiagram(diagramId) {
  const dispatch = useDispatch();
  const [status, setStatus] = useState({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const opening = dispatch(openDiagram(diagramId)).then(
      () => ({ openId: diagramId }),
      error => ({ error }),
    );
    opening.then(setStatus);
    return () => {
      opening.then(({ openId }) => openId && dispatch(diagramClosed(openId)));
    };
  }, [dispatch, diagramId, attemptCount]);

  return {
    isOpen: status.openId === diagramId,
    error: status.error,
    retryOpening: () => setAttemptCount(count => count + 1),
  };
}
