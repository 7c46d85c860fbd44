import { useCallback, useEffect, useRef, useState } from 'react';
import { useAppDispatch } from '../../app/hooks';
import { useServices } from '../../services/ServicesContext';
import { limitLabelEdit } from './label';
import type { Reading } from './reading';
import { labelEdited } from './readingsSlice';

const TYPING_PAUSE_MS = 1000;

/**
 * The text of a label field. It is stored at a pause in typing, however the sheet closes, and
 * when the app leaves the foreground. Storing each key would rewrite the whole file each time.
 */
export function useLabelDraft({ id, label }: Reading) {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const [text, setText] = useState(label);
  const uncommittedText = useRef<string | null>(null);

  const commitText = useCallback(() => {
    if (uncommittedText.current === null) return;
    dispatch(labelEdited({ id, label: uncommittedText.current }));
    uncommittedText.current = null;
  }, [dispatch, id]);

  // The cleanup runs when the sheet unmounts.
  useEffect(() => commitText, [commitText]);
  useEffect(() => device.subscribeToForeground(commitText), [device, commitText]);
  useEffect(() => {
    const timer = setTimeout(commitText, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, commitText]);

  function changeText(nextText: string) {
    uncommittedText.current = limitLabelEdit(text, nextText);
    setText(uncommittedText.current);
  }

  return { text, changeText, commitText };
}

export type LabelDraft = ReturnType<typeof useLabelDraft>;
