import {getErrorCode} from './errors';

interface Options<Row, Content> {
  content: Content;
  /** Returns the part of a stored row that corresponds to `content`. */
  getContent(row: Row): Content;
  createRow(): Promise<Row>;
  updateRow(): Promise<Row>;
}

/**
 * Stores `content` under an id that the app generated. An earlier attempt that seemed to fail may
 * have stored other content: `createRow` then rejects with `id_conflict`, or returns that row.
 */
export const upsertRow = async <Row, Content>({
  content,
  getContent,
  createRow,
  updateRow,
}: Options<Row, Content>): Promise<Row> => {
  try {
    const row = await createRow();
    if (JSON.stringify(getContent(row)) === JSON.stringify(content)) {
      return row;
    }
  } catch (error) {
    if (getErrorCode(error) !== 'id_conflict') {
      throw error;
    }
  }
  return updateRow();
};
