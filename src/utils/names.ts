const TITLE_PATTERN = /^(dra?|sra?|profa?)\.?$/i;

const splitWords = (name: string): string[] => name.trim().split(/\s+/);

const listNameParts = (name: string): string[] =>
  splitWords(name).filter(word => !TITLE_PATTERN.test(word));

export const getFirstName = (name: string): string =>
  listNameParts(name)[0] ?? name;

/** Keeps a leading title: "Dra. Marina Souza" becomes "Dra. Marina". */
export const getShortName = (name: string): string => {
  const words = splitWords(name);
  return words.slice(0, words.indexOf(getFirstName(name)) + 1).join(' ');
};

export const getInitials = (name: string): string => {
  const [firstName = '', ...surnames] = listNameParts(name);
  return [firstName, surnames.at(-1) ?? '']
    .map(([initial = '']) => initial.toUpperCase())
    .join('');
};
