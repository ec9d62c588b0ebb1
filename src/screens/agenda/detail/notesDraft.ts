export interface NotesDraft {
  text: string;
  /** The saved notes that `text` started from. */
  baseText: string;
}

/** Returns whether saving `draft` would overwrite somebody else's change. */
export const hasConflict = (
  {text, baseText}: NotesDraft,
  savedNotes: string,
): boolean => baseText !== savedNotes && text.trim() !== savedNotes;

/** Appends `text` to `savedNotes`, without repeating the lines that both start with. */
export const mergeNotes = (text: string, savedNotes: string): string => {
  const savedLines = savedNotes.split('\n');
  const draftLines = text.split('\n');
  const firstDifference = draftLines.findIndex(
    (line, index) => line !== savedLines[index],
  );
  const addedLines =
    firstDifference === -1 ? [] : draftLines.slice(firstDifference);
  return [...savedLines, ...addedLines].join('\n').trim();
};
