export const COLUMN_COUNT = 3;

interface PhotoRow<Photo> {
  id: string;
  sectionTitle: string;
  photos: Photo[];
}

/** Groups `photos` by section, in order of first appearance, and splits each into grid rows. */
export const buildPhotoRows = <Photo extends {id: string}>(
  photos: Photo[],
  getSectionTitle: (photo: Photo) => string,
): PhotoRow<Photo>[] => {
  const rowsBySection = new Map<string, PhotoRow<Photo>[]>();
  for (const photo of photos) {
    const sectionTitle = getSectionTitle(photo);
    const rows = rowsBySection.get(sectionTitle) ?? [];
    const lastRow = rows.at(-1);
    if (lastRow && lastRow.photos.length < COLUMN_COUNT) {
      lastRow.photos.push(photo);
    } else {
      rows.push({id: photo.id, sectionTitle, photos: [photo]});
    }
    rowsBySection.set(sectionTitle, rows);
  }
  return [...rowsBySection.values()].flat();
};
